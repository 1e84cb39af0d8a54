import { moveInApi, type Step } from '@resident/domain/features/move-in/contract';
import { stepTypes } from '@resident/domain/features/move-in/rules';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Choice } from '../../../ui/Choice';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { Toggle } from '../../../ui/Toggle';
import { t } from '../../../ui/translate';
import { SlotsSection } from './SlotsSection';

/** `onSaved` gets the id of a new slot step, which needs its times next. */
function StepForm({ step, onSaved }: { step?: Step; onSaved: (needsTimes?: string) => void }): ReactNode {
  const add = useAction(moveInApi.addStep);
  const edit = useAction(moveInApi.editStep);
  const form = useForm({
    schema: moveInApi.addStep.body,
    draft: `move-in-step:${step?.id ?? 'new'}`,
    initial: {
      type: step?.type ?? null,
      title: step?.title ?? '',
      body: step?.body ?? '',
      required: step?.required ?? true,
    },
    async submit({ type, ...wording }): Promise<void> {
      if (step) await edit.run({ params: { stepId: step.id }, body: wording });
      const added = step ? undefined : await add.run({ body: { ...wording, type } });
      toast(t('common.saved'));
      onSaved(type === 'slot' ? added?.id : undefined);
    },
  });
  return (
    <>
      {!step && (
        <Choice
          label={t('moveIn.editor.type')}
          options={stepTypes.map((value) => ({
            value,
            label: t(`moveIn.type.${value}`),
            hint: t(`moveIn.typeHint.${value}`),
          }))}
          {...form.field('type')}
        />
      )}
      <TextField label={t('moveIn.editor.name')} {...form.field('title')} />
      <TextField
        multiline
        label={t('common.optional', { label: t('moveIn.editor.body') })}
        {...form.field('body')}
      />
      <Toggle
        label={t('moveIn.editor.required')}
        hint={t('moveIn.editor.requiredHint')}
        {...form.field('required')}
      />
      <Submit form={form} label={t('common.save')} />
    </>
  );
}

export function StepEditorScreen({ route, navigation }: ScreenProps<'StepEditor'>): ReactNode {
  const stepId = route.params?.stepId;
  const steps = useRead(moveInApi.steps);
  const back = (): void => navigation.popTo('MoveInSteps');
  if (stepId === undefined) {
    return (
      <Screen title={t('moveIn.editor.add')} onBack={back}>
        <StepForm
          onSaved={(needsTimes) => (needsTimes ? navigation.setParams({ stepId: needsTimes }) : back())}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('moveIn.editor.edit')} onBack={back}>
      <QueryView query={steps}>
        {({ items }) => {
          const step = items.find(({ id }) => id === stepId);
          if (!step) return <Notice title={t('errors.not_found')} />;
          return (
            <>
              <StepForm key={stepId} step={step} onSaved={back} />
              {step.type === 'slot' && <SlotsSection stepId={stepId} />}
              <ActionButton
                kind="quiet"
                label={t('moveIn.editor.remove')}
                endpoint={moveInApi.removeStep}
                params={{ stepId }}
                confirm={{ title: t('moveIn.editor.removeTitle'), hint: t('moveIn.editor.removeHint') }}
                onDone={back}
              />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

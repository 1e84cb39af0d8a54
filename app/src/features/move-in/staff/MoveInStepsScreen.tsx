import { moveInApi } from '@resident/domain/features/move-in/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Column';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';
import { useLayout } from '../../../ui/useLayout';
import { describeKind, typeIcons } from '../describe';

const moves = [
  { direction: 'earlier', icon: ArrowUp, by: -1 },
  { direction: 'later', icon: ArrowDown, by: 1 },
] as const;

export function MoveInStepsScreen({ navigation }: ScreenProps<'MoveInSteps'>): ReactNode {
  const { wide } = useLayout();
  const add = { icon: Plus, label: t('moveIn.editor.add'), onPress: () => navigation.navigate('StepEditor') };
  return (
    <Screen title={t('moveIn.editor.title')} onBack={() => navigation.goBack()}>
      <QueryView query={useRead(moveInApi.steps)}>
        {({ items }) =>
          items.length === 0 ? (
            <>
              <Notice
                icon={ClipboardCheck}
                title={t('moveIn.editor.empty')}
                hint={t('moveIn.editor.emptyHint')}
              />
              <ActionButton label={t('moveIn.editor.starter')} endpoint={moveInApi.addStarterSteps} />
              <Button kind="secondary" {...add} />
            </>
          ) : (
            <>
              <Text variant="muted">{t('moveIn.editor.hint')}</Text>
              <Card padded={false}>
                {items.map((step, index) => (
                  <Stack key={step.id} row wrap gap={0} justify="flex-end">
                    <Column least={180}>
                      <Row
                        icon={wide ? typeIcons[step.type] : undefined}
                        title={step.title}
                        subtitle={describeKind(step)}
                        onPress={() => navigation.navigate('StepEditor', { stepId: step.id })}
                      />
                    </Column>
                    {moves.map(({ direction, icon, by }) => (
                      <ActionButton
                        key={direction}
                        iconOnly
                        icon={icon}
                        label={t(`moveIn.editor.${direction}`, { title: step.title })}
                        disabled={items[index + by] === undefined}
                        endpoint={moveInApi.moveStep}
                        params={{ stepId: step.id }}
                        body={{ direction }}
                      />
                    ))}
                  </Stack>
                ))}
              </Card>
              <Button {...add} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

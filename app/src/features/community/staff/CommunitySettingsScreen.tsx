import { communityApi } from '@resident/domain/features/community/contract';
import type { CommunitySettings } from '@resident/domain/features/community/moderation-contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { ActionButton } from '../../../core/ActionButton';
import { useFormats } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';
import { nameOf } from '../describe';

const { body: sent } = communityApi.saveSettings;
const typed = sent.extend({
  heldWords: z.preprocess(
    (text: string) => text.split(/[\n,]/).filter((word) => word.trim() !== ''),
    sent.shape.heldWords,
  ),
});

function SettingsForm({ settings }: { settings: CommunitySettings }): ReactNode {
  const save = useAction(communityApi.saveSettings);
  const standard = t('community.rules.standard');
  const form = useForm({
    schema: typed,
    initial: { houseRules: settings.houseRules ?? standard, heldWords: settings.heldWords.join('\n') },
    draft: 'community-settings',
    async submit({ houseRules, heldWords }) {
      await save.run({ body: { heldWords, houseRules: houseRules === standard ? null : houseRules } });
      toast(t('common.saved'));
    },
  });
  return (
    <Card>
      <TextField
        label={t('community.rules.title')}
        hint={t('community.moderation.rulesHint')}
        multiline
        style={{ minHeight: 240 }}
        {...form.field('houseRules')}
      />
      <TextField
        label={t('community.moderation.words')}
        hint={t('community.moderation.wordsHint')}
        multiline
        autoCapitalize="none"
        {...form.field('heldWords')}
      />
      <Submit form={form} label={t('common.save')} />
    </Card>
  );
}

export function CommunitySettingsScreen({ navigation }: ScreenProps<'CommunitySettings'>): ReactNode {
  const formats = useFormats();
  return (
    <Screen title={t('community.moderation.settings')} onBack={() => navigation.goBack()}>
      <QueryView query={useRead(communityApi.settings)}>
        {(settings) => (
          <>
            <SettingsForm settings={settings} />
            {settings.suspended.length > 0 && (
              <Section title={t('community.suspension.list')}>
                <Card padded={false}>
                  {settings.suspended.map(({ person, until }) => (
                    <Row
                      key={person.id}
                      title={nameOf(person)}
                      subtitle={t('community.suspension.until', { until: formats.moment(until) })}
                      trailing={
                        <ActionButton
                          kind="secondary"
                          label={t('community.suspension.lift')}
                          endpoint={communityApi.liftSuspension}
                          params={{ personId: person.id }}
                        />
                      }
                    />
                  ))}
                </Card>
              </Section>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

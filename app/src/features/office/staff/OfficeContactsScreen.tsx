import { officeApi } from '@resident/domain/features/office/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../../core/membership';
import type { ScreenProps } from '../../../core/navigation';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { toast } from '../../../ui/toast';
import { t } from '../../../ui/translate';

export function OfficeContactsScreen({ navigation }: ScreenProps<'OfficeContacts'>): ReactNode {
  const { building } = useMembership();
  const save = useAction(officeApi.saveContacts);
  const form = useForm({
    schema: officeApi.saveContacts.body,
    initial: {
      officeHours: building.officeHours ?? '',
      officePhone: building.officePhone ?? '',
      officeEmail: building.officeEmail ?? '',
      emergencyPhone: building.emergencyPhone ?? '',
    },
    draft: `office-contacts:${building.id}`,
    async submit(body) {
      await save.run({ body });
      toast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('office.editContacts')} onBack={() => navigation.goBack()}>
      <Text variant="muted">{t('office.editContactsHint')}</Text>
      <Card>
        <TextField label={t('office.hours')} multiline {...form.field('officeHours')} />
        <TextField label={t('office.phone')} inputMode="tel" {...form.field('officePhone')} />
        <TextField
          label={t('office.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...form.field('officeEmail')}
        />
        <TextField label={t('office.emergency')} inputMode="tel" {...form.field('emergencyPhone')} />
      </Card>
      <Submit form={form} label={t('common.save')} />
    </Screen>
  );
}

import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import Plus from 'lucide-react-native/icons/plus';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { FormButton } from '../../../core/FormButton';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { t } from '../../../ui/translate';
import { othersEmail } from '../keyboards';

function AdminForm({ onDone }: { onDone: () => void }): ReactNode {
  const add = useAction(adminApi.addAdmin);
  const form = useForm({
    schema: adminApi.addAdmin.body,
    initial: { email: '' },
    submit: (body) => add.run({ body }).then(onDone),
  });
  return (
    <>
      <TextField label={t('portfolio.invite.email')} {...othersEmail} {...form.field('email')} />
      <Submit form={form} label={t('portfolio.admin.addAdmin')} />
    </>
  );
}

function Remove({ userId, name }: { userId: string; name: string }): ReactNode {
  return (
    <ActionButton
      iconOnly
      icon={UserMinus}
      label={t('portfolio.admin.removeStaff', { name })}
      endpoint={adminApi.removeAdmin}
      params={{ userId }}
      confirm={{
        title: t('portfolio.admin.removeAdminTitle', { name }),
        hint: t('portfolio.admin.removeAdminHint'),
      }}
    />
  );
}

export function AdminsScreen({ navigation }: ScreenProps<'Admins'>): ReactNode {
  const query = useRead(adminApi.listAdmins);
  const add = (
    <FormButton kind="primary" icon={Plus} label={t('portfolio.admin.addAdmin')}>
      {(close) => <AdminForm onDone={close} />}
    </FormButton>
  );
  return (
    <Screen title={t('portfolio.admin.admins')} onBack={() => navigation.goBack()} actions={add}>
      <Text variant="muted">{t('portfolio.admin.adminsHint')}</Text>
      <QueryView query={query}>
        {({ items }) => (
          <Card padded={false}>
            {items.map(({ id, name, email }) => (
              <Row
                key={id}
                icon={User}
                title={name || email}
                subtitle={name && email}
                trailing={items.length > 1 && <Remove userId={id} name={name || email} />}
              />
            ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

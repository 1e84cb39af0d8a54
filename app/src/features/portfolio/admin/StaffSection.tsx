import { staffRoles } from '@resident/domain/core/roles';
import { adminApi, type StaffMember } from '@resident/domain/features/portfolio/admin-contract';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { Submit } from '../../../core/Submit';
import { useAction } from '../../../core/useAction';
import { useForm } from '../../../core/useForm';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Choice } from '../../../ui/Choice';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { t } from '../../../ui/translate';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { othersEmail } from '../keyboards';
import type { BuildingDetail } from '../queries';

function StaffForm({ buildingId, onDone }: { buildingId: string; onDone: () => void }): ReactNode {
  const add = useAction(adminApi.addStaff);
  const form = useForm({
    schema: adminApi.addStaff.body,
    // No role is chosen in advance, so that nobody becomes a manager by oversight.
    initial: { email: '', role: '' },
    draft: `staff-${buildingId}`,
    submit: (body) => add.run({ params: { buildingId }, body }).then(onDone),
  });
  const roles = staffRoles.map((value) => ({
    value,
    label: t(`roles.${value}`),
    hint: t(`portfolio.admin.roleHints.${value}`),
  }));
  return (
    <Stack gap={space.lg}>
      <TextField label={t('portfolio.invite.email')} {...othersEmail} {...form.field('email')} />
      <Choice<string> label={t('portfolio.admin.role')} options={roles} {...form.field('role')} />
      <Submit form={form} label={t('portfolio.admin.addStaff')} />
    </Stack>
  );
}

function StaffRow({ buildingId, person }: { buildingId: string; person: StaffMember }): ReactNode {
  const name = person.name || person.email;
  return (
    <Row
      icon={User}
      title={name}
      subtitle={[t(`roles.${person.role}`), person.name && person.email].filter(Boolean).join('\n')}
      trailing={
        person.isAdmin && person.role === 'manager' ? (
          <Badge tone="neutral" label={t('portfolio.admin.areaHint')} />
        ) : (
          <ActionButton
            iconOnly
            icon={UserMinus}
            label={t('portfolio.admin.removeStaff', { name })}
            endpoint={adminApi.removeStaff}
            params={{ buildingId, staffId: person.id }}
            confirm={{
              title: t('portfolio.admin.removeStaffTitle', { name }),
              hint: t('portfolio.admin.removeStaffHint'),
            }}
          />
        )
      }
    />
  );
}

export function StaffSection({ building }: { building: BuildingDetail }): ReactNode {
  const [adding, setAdding] = useState(false);
  const label = t('portfolio.admin.addStaff');
  return (
    <Section
      title={t('portfolio.admin.staff')}
      action={!building.isArchived && { label, onPress: () => setAdding(true) }}
    >
      <Card padded={false}>
        {building.staff.map((person) => (
          <StaffRow key={person.id} buildingId={building.id} person={person} />
        ))}
      </Card>
      <Sheet open={adding} title={label} onClose={() => setAdding(false)}>
        <StaffForm buildingId={building.id} onDone={() => setAdding(false)} />
      </Sheet>
    </Section>
  );
}

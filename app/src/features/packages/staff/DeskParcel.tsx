import { packagesApi } from '@resident/domain/features/packages/contract';
import { type ReactNode, useState } from 'react';
import { useOnline } from '../../../core/online';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/Column';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { t } from '../../../ui/translate';
import { ParcelBadge } from '../ParcelBadge';
import { ParcelFacts } from '../ParcelFacts';
import { CorrectForm, ReleaseForm, ReturnForm } from './ParcelForms';

const actions = [
  { name: 'release', Form: ReleaseForm },
  { name: 'correct', Form: CorrectForm },
  { name: 'return', Form: ReturnForm },
] as const;

/** One package as staff see it, with what they can do to it without a code. */
export function DeskParcel({ packageId }: { packageId: string }): ReactNode {
  const online = useOnline();
  const [open, setOpen] = useState<string>();
  const close = (): void => setOpen(undefined);

  return (
    <QueryView query={useRead(packagesApi.get, { params: { packageId } })}>
      {(parcel) => (
        <>
          <Stack row wrap justify="space-between">
            <Column>
              <Text variant="heading">{t('portfolio.unit', { label: parcel.unitLabel ?? '' })}</Text>
              <Text variant="muted">{parcel.names?.join(', ')}</Text>
            </Column>
            <ParcelBadge parcel={parcel} />
          </Stack>
          <ParcelFacts parcel={parcel} />
          {parcel.status === 'waiting' && (
            <Stack gap={space.sm}>
              {actions.map(({ name }) => (
                <Button
                  key={name}
                  kind="secondary"
                  label={t(`packages.${name}.title`)}
                  disabled={!online}
                  onPress={() => setOpen(name)}
                />
              ))}
            </Stack>
          )}
          {actions.map(({ name, Form }) => (
            <Sheet key={name} open={open === name} title={t(`packages.${name}.title`)} onClose={close}>
              <Form parcel={parcel} onDone={close} />
            </Sheet>
          ))}
        </>
      )}
    </QueryView>
  );
}

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { Stack } from '../../../ui/Stack';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';
import type { Round } from './useRound';

export function RoundList({
  round,
  onOpen,
}: {
  round: Round;
  onOpen: (packageId: string) => void;
}): ReactNode {
  const sent = round.entries.filter(({ error }) => error === undefined);
  return (
    <>
      {round.entries.map(
        (entry) =>
          entry.error !== undefined && (
            <Stack key={entry.key} row gap={0}>
              <Stack grow>
                <Banner
                  tone="danger"
                  message={entry.error}
                  action={{ label: t('common.retry'), onPress: () => round.retry(entry) }}
                />
              </Stack>
              <IconButton icon={X} label={t('common.remove')} onPress={() => round.discard(entry)} />
            </Stack>
          ),
      )}
      {sent.length > 0 && (
        <Section
          title={t('packages.log.logged', { count: sent.filter(({ packageId }) => packageId).length })}
        >
          <Card padded={false} aria-live="polite">
            {sent.map(({ key, unitLabel, body, packageId }) => (
              <Row
                key={key}
                title={joined(unitLabel, body.addressee)}
                subtitle={joined(body.carrier, body.location, body.trackingRef)}
                trailing={
                  <Badge
                    tone={packageId ? 'accent' : 'neutral'}
                    label={t(`packages.log.state.${packageId ? 'logged' : 'sending'}`)}
                  />
                }
                onPress={packageId === undefined ? undefined : () => onOpen(packageId)}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

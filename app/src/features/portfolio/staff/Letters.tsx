import { type InviteCounts, lettersAtOnce, portfolioApi } from '@resident/domain/features/portfolio/contract';
import type { ReactNode } from 'react';
import { DownloadButton } from '../../../core/files/DownloadButton';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { t } from '../../../ui/translate';

/** One download for each batch of letters. */
export function Letters({ counts: { open, expired, noEmail } }: { counts: InviteCounts }): ReactNode {
  const totals = { noEmail, everyone: open - expired };
  const batches = (['noEmail', 'everyone'] as const).flatMap((who) =>
    Array.from({ length: Math.ceil(totals[who] / lettersAtOnce) }, (_, index) => {
      const skip = index * lettersAtOnce;
      const last = Math.min(totals[who], skip + lettersAtOnce);
      return { who, skip, range: totals[who] > lettersAtOnce ? `${skip + 1}–${last}` : last };
    }),
  );
  return (
    <Stack>
      <Text>{t('portfolio.invites.lettersHint')}</Text>
      {batches.map(({ range, ...query }) => (
        <DownloadButton
          key={`${query.who} ${query.skip}`}
          label={t(`portfolio.invites.who.${query.who}`, { range })}
          endpoint={portfolioApi.inviteLetters}
          query={query}
          fileName={`${t('portfolio.invites.letters')}.html`}
          action="open"
        />
      ))}
    </Stack>
  );
}

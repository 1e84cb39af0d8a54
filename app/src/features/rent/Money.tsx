import { formatMoney } from '@resident/domain/core/money';
import type { ComponentProps, ReactNode } from 'react';
import { useMembership } from '../../core/membership';
import { Text } from '../../ui/Text';

/** A figure may be as large as a title without being a heading. */
export const noHeading = { role: undefined, 'aria-level': undefined };

export function useMoney(): (cents: number) => string {
  const { building } = useMembership();
  return (cents) => formatMoney(cents, building);
}

export function Money({ cents, style, ...text }: { cents: number } & ComponentProps<typeof Text>): ReactNode {
  return (
    <Text variant="strong" {...noHeading} {...text} style={[{ fontVariant: ['tabular-nums'] }, style]}>
      {useMoney()(cents)}
    </Text>
  );
}

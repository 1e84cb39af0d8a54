import type { Recipient } from '@resident/domain/features/packages/contract';
import { type Match, matchHouseholds } from '@resident/domain/features/packages/matching';
import { looksLikeTracking } from '@resident/domain/features/packages/tracking';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../../ui/Banner';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Stack } from '../../../ui/Stack';
import { joined } from '../../../ui/joined';
import { t } from '../../../ui/translate';
import { DeskInput } from './DeskInput';

const mostShown = 6;

interface Props {
  label: string;
  hint?: string;
  error?: string;
  households: Recipient[];
  value: string;
  onChange: (value: string) => void;
  onChoose: (match: Match) => void;
  /** Takes what is neither a unit nor a name. */
  onTracking?: (text: string) => void;
  turn?: number;
}

function describe({ names, phase, reachable }: Recipient, sharesUnit: boolean): string {
  const saysPhase = sharesUnit || phase !== 'current';
  return joined(
    names.join(', '),
    saysPhase && t(`portfolio.phase.${phase}`),
    !reachable && t('packages.desk.unreachable'),
  );
}

/** Enter takes the household when there can be only one. Otherwise the desk must pick. */
export function HouseholdEntry({ households, onChoose, onTracking, ...field }: Props): ReactNode {
  const { value } = field;
  const [picked, setPicked] = useState<{ value: string; index: number }>();
  const [askedAbout, setAskedAbout] = useState<string>();
  const { all, sure } = matchHouseholds(value, households);
  const shown = all.slice(0, mostShown);
  const index = picked?.value === value ? picked.index : sure ? 0 : -1;
  const sharesUnit = ({ unitId }: Recipient): boolean =>
    households.filter((each) => each.unitId === unitId).length > 1;

  function change(text: string): void {
    setPicked(undefined);
    setAskedAbout(undefined);
    field.onChange(text);
  }

  function choose(match: Match): void {
    setPicked(undefined);
    setAskedAbout(undefined);
    onChoose(match);
  }

  function enter(): void {
    const match = shown[index];
    if (match) choose(match);
    else if (onTracking && all.length === 0 && looksLikeTracking(value)) onTracking(value);
    else if (value.trim() !== '') setAskedAbout(value);
  }

  const asTracking = onTracking && {
    label: t('packages.log.useAsTracking'),
    onPress: () => onTracking(value),
  };
  return (
    <Stack>
      <DeskInput
        {...field}
        onChange={change}
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={enter}
        onKeyPress={(event) => {
          const step = { ArrowDown: 1, ArrowUp: -1 }[event.nativeEvent.key];
          if (step === undefined) return;
          event.preventDefault();
          setPicked({ value, index: Math.max(0, Math.min(shown.length - 1, index + step)) });
        }}
      />
      {askedAbout === value && all.length === 0 && (
        <Banner tone="warning" message={t('packages.desk.noMatch')} action={asTracking} />
      )}
      {askedAbout === value && all.length > 0 && <Banner tone="info" message={t('packages.desk.choose')} />}
      {shown.length > 0 && (
        <Card padded={false}>
          {shown.map((match, position) => (
            <Row
              key={match.household.tenancyId}
              title={t('portfolio.unit', { label: match.household.unitLabel })}
              subtitle={describe(match.household, sharesUnit(match.household))}
              selected={position === index}
              onPress={() => choose(match)}
            />
          ))}
        </Card>
      )}
    </Stack>
  );
}

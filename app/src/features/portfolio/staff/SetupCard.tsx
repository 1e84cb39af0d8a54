import { setupApi } from '@resident/domain/features/portfolio/setup-contract';
import type { ReactNode } from 'react';
import { ActionButton } from '../../../core/ActionButton';
import { useCan } from '../../../core/membership';
import { useRead } from '../../../core/reads';
import { Section } from '../../../ui/Section';
import { t } from '../../../ui/translate';
import { SetupChecklist } from './SetupChecklist';

/** Shows to managers while the building's set-up is unfinished, and to nobody else. */
export function SetupCard(): ReactNode {
  const { data: setup } = useRead(setupApi.getSetup, {}, { enabled: useCan('tenancies.manage') });
  if (!setup || setup.hidden || Object.values(setup.done).every(Boolean)) return null;
  const hide = <ActionButton kind="quiet" label={t('portfolio.setup.hide')} endpoint={setupApi.hideSetup} />;
  return (
    <Section title={t('portfolio.setup.title')} action={hide}>
      <SetupChecklist setup={setup} />
    </Section>
  );
}

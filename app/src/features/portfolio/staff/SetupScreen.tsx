import { setupApi } from '@resident/domain/features/portfolio/setup-contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { SetupChecklist } from './SetupChecklist';

export function SetupScreen({ navigation }: ScreenProps<'Setup'>): ReactNode {
  const query = useRead(setupApi.getSetup);
  return (
    <Screen title={t('portfolio.setup.title')} onBack={() => navigation.goBack()} onRefresh={query.refetch}>
      <QueryView query={query}>{(setup) => <SetupChecklist setup={setup} />}</QueryView>
    </Screen>
  );
}

import { packagesApi } from '@resident/domain/features/packages/contract';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { QueryView } from '../../../core/QueryView';
import { useRead } from '../../../core/reads';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { LogForm } from './LogForm';
import { RoundList } from './RoundList';
import { useRound } from './useRound';

export function LogPackagesScreen({ navigation }: ScreenProps<'LogPackages'>): ReactNode {
  const round = useRound();
  return (
    <Screen title={t('packages.log.title')} onBack={() => navigation.goBack()}>
      <QueryView query={useRead(packagesApi.recipients)}>
        {(directory) => <LogForm {...directory} round={round} />}
      </QueryView>
      <RoundList round={round} onOpen={(packageId) => navigation.navigate('DeskPackage', { packageId })} />
    </Screen>
  );
}

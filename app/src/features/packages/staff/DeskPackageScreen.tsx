import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { DeskParcel } from './DeskParcel';

export function DeskPackageScreen({ route, navigation }: ScreenProps<'DeskPackage'>): ReactNode {
  return (
    <Screen title={t('packages.one')} onBack={() => navigation.goBack()}>
      <DeskParcel packageId={route.params.packageId} />
    </Screen>
  );
}

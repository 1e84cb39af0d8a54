import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { PersonSteps } from './PersonSteps';

export function MoveInScreen({ route, navigation }: ScreenProps<'MoveIn'>): ReactNode {
  return (
    <Screen title={t('moveIn.title')} onBack={() => navigation.goBack()}>
      <PersonSteps memberId={route.params.memberId} />
    </Screen>
  );
}

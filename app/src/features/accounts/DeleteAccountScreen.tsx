import type { ReactNode } from 'react';
import type { ScreenProps } from '../../core/navigation';
import { useMe } from '../../core/reads';
import { DeleteAccount } from './DeleteAccount';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  return <DeleteAccount email={useMe().data?.email} onBack={() => navigation.goBack()} />;
}

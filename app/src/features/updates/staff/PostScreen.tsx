import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../core/navigation';
import { Screen } from '../../../ui/Screen';
import { t } from '../../../ui/translate';
import { ManagedPost } from './ManagedPost';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>): ReactNode {
  return (
    <Screen title={t('updates.one')} onBack={() => navigation.goBack()}>
      <ManagedPost postId={route.params.postId} />
    </Screen>
  );
}

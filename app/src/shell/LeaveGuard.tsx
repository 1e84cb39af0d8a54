import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Sheet } from '../ui/Sheet';
import { t } from '../ui/translate';
import { DiscardChoice, UnsavedContext, useUnsavedInside } from '../ui/unsaved';

function Question(): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setLeaving(data.action));
  const stay = (): void => setLeaving(undefined);
  function leave(): void {
    stay();
    if (leaving) navigation.dispatch(leaving);
  }
  return (
    <Sheet open={leaving !== undefined} title={t('unsaved.title')} onClose={stay}>
      <DiscardChoice onDiscard={leave} onKeep={stay} />
    </Sheet>
  );
}

/** Asks before Back, a swipe or a link takes away a screen with unsaved changes. */
export function LeaveGuard({ children }: { children: ReactNode }): ReactNode {
  const { unsaved, count } = useUnsavedInside();
  return (
    <>
      <UnsavedContext value={count}>{children}</UnsavedContext>
      {unsaved && <Question />}
    </>
  );
}

import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Destination } from './start';

/** Starts afresh at another screen, once the screen that holds it is in front. */
export function Redirect({ name, params }: Destination): null {
  const navigation = useNavigation();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    // A navigator takes no action until it has finished mounting.
    const timer = setTimeout(() => navigation.dispatch(CommonActions.reset({ routes: [{ name, params }] })));
    return () => clearTimeout(timer);
  }, [focused, navigation, name, params]);
  return null;
}

import { createContext, type ReactElement, use, useLayoutEffect, useReducer } from 'react';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { t } from './translate';

type Count = (change: 1 | -1) => void;

/** Given by a screen or a sheet, which asks before it closes on unsaved changes. */
export const UnsavedContext = createContext<Count>(() => undefined);

export function useUnsavedInside(): { unsaved: boolean; count: Count } {
  const [forms, count] = useReducer((before: number, change: 1 | -1) => before + change, 0);
  return { unsaved: forms > 0, count };
}

export function useReportUnsaved(unsaved: boolean): void {
  const count = use(UnsavedContext);
  useLayoutEffect(() => {
    if (!unsaved) return;
    count(1);
    return () => count(-1);
  }, [unsaved, count]);
}

export function DiscardChoice(props: { onDiscard: () => void; onKeep: () => void }): ReactElement {
  return (
    <Stack>
      <Text>{t('unsaved.hint')}</Text>
      <Button kind="danger" label={t('unsaved.discard')} onPress={props.onDiscard} />
      <Button kind="secondary" label={t('unsaved.keep')} onPress={props.onKeep} />
    </Stack>
  );
}

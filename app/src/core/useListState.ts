import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type * as z from 'zod';

const typingPauseMs = 150;

/** What was typed, once the typing pauses. */
function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled;
}

export interface ListState<Options> {
  /** The query of the list and of its export. */
  options: Options;
  typed: string;
  set: (change: Partial<Record<keyof Options, string>>) => void;
}

/**
 * A list's filter, search, order and dates. They live in the screen's address, so a reload, Back or a shared link
 * keeps them. A value there that the list does not know gives way to the default.
 */
export function useListState<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: z.input<Schema> | Record<string, never> = {},
): ListState<z.output<Schema>> {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const params: Record<string, unknown> = { ...useRoute().params };
  const typed = typeof params.search === 'string' ? params.search : '';
  params.search = useSettled(typed);

  const known = Object.entries(schema.shape as Record<string, z.ZodType>).flatMap(
    ([name, field]): [string, unknown][] =>
      params[name] && field.safeParse(params[name]).success ? [[name, params[name]]] : [],
  );
  return {
    options: schema.parse({ ...defaults, ...Object.fromEntries(known) }),
    typed,
    set: (change) =>
      navigation.setParams(
        Object.fromEntries(
          Object.entries(change).map(([name, value]) => [name, value === '' ? undefined : value]),
        ),
      ),
  };
}

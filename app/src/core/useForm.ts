import { validate } from '@resident/domain/core/validation';
import { use, useRef, useState } from 'react';
import type * as z from 'zod';
import { useReportUnsaved } from '../ui/unsaved';
import { queryClient } from './cache';
import { type ApiError, asApiError } from './http';
import { MembershipContext } from './membership';

export interface FormState {
  busy: boolean;
  /** What went wrong, when no field shows it. */
  error: string | undefined;
  /** Whether a field shows an error. */
  faulty: boolean;
  submit: () => void;
}

export interface Form<Values> extends FormState {
  values: Values;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  reset: () => void;
}

interface Options<Schema extends z.ZodType, Values> {
  /** Usually the endpoint's own body, so that the form and the server agree. */
  schema: Schema;
  initial: Values;
  submit: (valid: z.output<Schema>) => Promise<unknown>;
  /** Keeps what was typed under this name while the app runs, if the form is left unsent. Without one, leaving asks first. */
  draft?: string;
}

export function useForm<Schema extends z.ZodType, Values extends object>(
  options: Options<Schema, Values>,
): Form<Values> {
  const { schema, initial, draft } = options;
  // Drafts live in the query cache, so that signing out clears them with everything else.
  const draftKey = ['draft', use(MembershipContext)?.id, draft];
  const [values, setValues] = useState(
    () => (draft && queryClient.getQueryData<Values>(draftKey)) || initial,
  );
  const [failure, setFailure] = useState<{ error: ApiError; values: Values }>();
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);
  const [edited, setEdited] = useState(false);
  // Not while it is being sent, since most forms leave as soon as that succeeds.
  useReportUnsaved(!draft && edited && !busy && JSON.stringify(values) !== JSON.stringify(initial));

  const dropDraft = (): void => queryClient.removeQueries({ queryKey: draftKey, exact: true });

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await options.submit(validate(schema, values));
      dropDraft();
      setEdited(false);
    } catch (error) {
      setFailure({ error: asApiError(error), values });
    }
    sending.current = false;
    setBusy(false);
  }

  const faults = Object.entries(failure?.error.fields ?? {}).map(([path, message]) => ({
    name: path.split('.')[0] ?? '',
    message,
  }));
  const shownByFields = faults.length > 0 && faults.every(({ name }) => name in values);

  const errorOf = (name: string): string | undefined =>
    failure?.values[name as keyof Values] === values[name as keyof Values]
      ? faults.find((fault) => fault.name === name)?.message
      : undefined;

  return {
    values,
    faulty: Object.keys(values).some(errorOf),
    busy,
    error: shownByFields ? undefined : failure?.error.message,
    submit: () => void submit(),
    reset() {
      dropDraft();
      setValues(initial);
      setFailure(undefined);
    },
    field: (name) => ({
      value: values[name],
      error: errorOf(name),
      onChange(value) {
        setEdited(true);
        setValues((before) => ({ ...before, [name]: value }));
        if (draft)
          queryClient.setQueryData<Values>(draftKey, (kept = values) => ({ ...kept, [name]: value }));
      },
    }),
  };
}

import { validate } from '@resident/domain/core/validation';
import { type NewParcel, packagesApi } from '@resident/domain/features/packages/contract';
import type { Match } from '@resident/domain/features/packages/matching';
import { useState } from 'react';
import { asApiError } from '../../../core/http';

interface Values {
  carrier: string;
  location: string;
  trackingRef: string;
  addressee: string;
  photoKey: string[];
}

interface ParcelDraft {
  values: Values;
  field: <Name extends keyof Values>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error: string | undefined };
  /** Gives the finished package and starts the next, or shows what is missing. */
  take: (match: Match) => NewParcel | undefined;
}

const blank = { trackingRef: '', addressee: '', photoKey: [] };

/** Unlike a form, it is ready for the next package at once, with carrier and location kept. */
export function useParcelDraft(start: Pick<Values, 'carrier' | 'location'>): ParcelDraft {
  const [values, setValues] = useState<Values>({ ...start, ...blank });
  const [faults, setFaults] = useState<Partial<Record<keyof Values, string>>>({});

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: faults[name],
      onChange(value) {
        setValues((before) => ({ ...before, [name]: value }));
        setFaults((before) => ({ ...before, [name]: undefined }));
      },
    }),
    take({ household: { unitId, tenancyId }, addressee }) {
      const address = { unitId, tenancyId, addressee: values.addressee || addressee };
      try {
        const body = validate(packagesApi.log.body, { ...values, ...address, photoKey: values.photoKey[0] });
        setValues({ ...values, ...blank });
        return body;
      } catch (error) {
        setFaults(asApiError(error).fields);
        return undefined;
      }
    },
  };
}

import { type DeskParcel, packagesApi } from '@resident/domain/features/packages/contract';
import { useRef, useState } from 'react';
import { asApiError } from '../../../core/http';
import { useAction } from '../../../core/useAction';
import { t } from '../../../ui/translate';

/** One resident at the desk. */
interface Visit {
  pickupCode: string;
  parcels: DeskParcel[];
  /** Those that stay behind, by id. */
  left: string[];
  sending?: boolean;
  error?: string;
  done?: string;
}

interface HandOver extends Pick<Visit, 'parcels' | 'error' | 'done'> {
  chosen: DeskParcel[];
  busy: boolean;
  lookUp: (pickupCode: string) => void;
  toggle: (packageId: string) => void;
  handOver: () => void;
}

const nobody: Visit = { pickupCode: '', parcels: [], left: [] };

export function useHandOver(): HandOver {
  const finding = useAction(packagesApi.lookUp);
  const collecting = useAction(packagesApi.collect);
  const [visit, setVisit] = useState(nobody);
  // A slow answer about one resident must not show while the next is being served.
  const latest = useRef(0);
  const { pickupCode, parcels, left, sending = false, error, done } = visit;
  const chosen = parcels.filter(({ id }) => !left.includes(id));

  async function lookUp(code: string): Promise<void> {
    const turn = ++latest.current;
    setVisit({ ...nobody, sending: true });
    const next = await finding.run({ body: { pickupCode: code } }).then(
      ({ items }): Visit => ({ pickupCode: code, parcels: items, left: [] }),
      (thrown: unknown): Visit => ({ ...nobody, error: asApiError(thrown).message }),
    );
    if (turn === latest.current) setVisit(next);
  }

  async function handOver(): Promise<void> {
    const [first, ...others] = chosen;
    if (!first || sending) return;
    const turn = latest.current;
    setVisit({ ...visit, sending: true, error: undefined });
    try {
      await collecting.run({
        params: { packageId: first.id },
        body: { pickupCode, alsoIds: others.map(({ id }) => id) },
      });
      const handed = t('packages.pickup.done', { count: chosen.length, unit: first.unitLabel });
      setVisit((now) => ({ ...(turn === latest.current ? nobody : now), done: handed }));
    } catch (thrown) {
      const { refused, message } = asApiError(thrown);
      // After a refusal the list is out of date. After a lost connection it can be sent again.
      const shown = refused ? nobody : visit;
      setVisit((now) => ({ ...(turn === latest.current ? shown : now), error: message }));
    }
  }

  return {
    parcels,
    chosen,
    error,
    done,
    busy: sending,
    lookUp: (code) => void lookUp(code),
    handOver: () => void handOver(),
    toggle: (id) =>
      setVisit({ ...visit, left: left.includes(id) ? left.filter((each) => each !== id) : [...left, id] }),
  };
}

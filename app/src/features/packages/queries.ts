import { type PackageFilter, packagesApi, type Parcel } from '@resident/domain/features/packages/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Loaded } from '../../core/ConnectionBanner';
import { useCan } from '../../core/membership';
import { useList, useRead } from '../../core/reads';

export function useParcels(status: PackageFilter): UseInfiniteQueryResult<Parcel[]> {
  return useList(packagesApi.list, { query: { status } });
}

/** The saved list stands in when it is newer, so that a code shows offline though its package was never opened. */
export function useOwnParcel(packageId: string): Loaded<Parcel> {
  const { data, dataUpdatedAt, error, refetch } = useRead(packagesApi.get, { params: { packageId } });
  const waiting = useParcels('waiting');
  const listed =
    waiting.dataUpdatedAt > dataUpdatedAt ? waiting.data?.find(({ id }) => id === packageId) : undefined;
  return { data: listed ?? data, error, refetch, isPlaceholderData: false };
}

/** Empty until loaded, and for anyone who does not work at the desk. */
export function usePackageCounts(): Partial<Record<PackageFilter, number>> {
  return useRead(packagesApi.counts, {}, { enabled: useCan('packages.work') }).data ?? {};
}

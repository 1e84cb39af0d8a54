import {
  maintenanceApi,
  type RequestDetail,
  type RequestFilter,
  type RequestSummary,
} from '@resident/domain/features/maintenance/contract';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useCan } from '../../core/membership';
import { useList, useRead } from '../../core/reads';

export function useRequests(status: RequestFilter): UseInfiniteQueryResult<RequestSummary[]> {
  return useList(maintenanceApi.list, { query: { status } });
}

export function useRequest(requestId: string): UseQueryResult<RequestDetail> {
  return useRead(maintenanceApi.get, { params: { requestId } });
}

/** Empty until loaded, and for anyone who does not work the queue. */
export function useRequestCounts(): Partial<Record<RequestFilter, number>> {
  return useRead(maintenanceApi.counts, {}, { enabled: useCan('requests.work') }).data ?? {};
}

import type { OutputOf } from '@resident/domain/core/endpoint';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import { portfolioApi, type UnitDetail } from '@resident/domain/features/portfolio/contract';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useList, useRead } from '../../core/reads';

export type BuildingDetail = OutputOf<typeof adminApi.getBuilding>;

export function useUnit(unitId: string): UseQueryResult<UnitDetail> {
  return useRead(portfolioApi.getUnit, { params: { unitId } });
}

export function useBuildings(): UseInfiniteQueryResult<Omit<BuildingDetail, 'staff'>[]> {
  return useList(adminApi.listBuildings);
}

export function useBuilding(buildingId: string): UseQueryResult<BuildingDetail> {
  return useRead(adminApi.getBuilding, { params: { buildingId } });
}

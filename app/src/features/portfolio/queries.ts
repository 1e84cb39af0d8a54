import type { OutputOf } from '@resident/domain/core/endpoint';
import { adminApi } from '@resident/domain/features/portfolio/admin-contract';
import {
  portfolioApi,
  type UnitDetail,
  type UnitSummary,
} from '@resident/domain/features/portfolio/contract';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useList, useRead } from '../../core/reads';

export type BuildingDetail = OutputOf<typeof adminApi.getBuilding>;

const typingPauseMs = 200;

/** Asks the server once the typing pauses. */
export function useUnits(typed: string): UseInfiniteQueryResult<UnitSummary[]> {
  const [search, setSearch] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed), typingPauseMs);
    return () => clearTimeout(timer);
  }, [typed]);
  return useList(portfolioApi.listUnits, { query: { search: search.trim() || undefined } });
}

export function useUnit(unitId: string): UseQueryResult<UnitDetail> {
  return useRead(portfolioApi.getUnit, { params: { unitId } });
}

export function useBuildings(): UseInfiniteQueryResult<Omit<BuildingDetail, 'staff'>[]> {
  return useList(adminApi.listBuildings);
}

export function useBuilding(buildingId: string): UseQueryResult<BuildingDetail> {
  return useRead(adminApi.getBuilding, { params: { buildingId } });
}

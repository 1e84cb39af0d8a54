import { MINUTE } from '@resident/domain/core/calendar';
import { filesApi } from '@resident/domain/core/files';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { asDataUri } from '../../platform/data-uri';
import { download } from '../api';
import { scopeOf } from '../cache';
import { useMembership } from '../membership';

/** A private photo as a data URI. It stays in memory: an image given an address would be cached on disk. */
export function usePhoto(fileKey: string, size: 'full' | 'thumbnail'): UseQueryResult<string> {
  const membership = useMembership();
  const scope = scopeOf(membership);
  const params = { membershipId: membership.id, fileKey };
  return useQuery({
    queryKey: ['photo', scope, fileKey, size],
    meta: { scope },
    staleTime: Infinity,
    gcTime: size === 'full' ? MINUTE : 10 * MINUTE,
    queryFn: async () => asDataUri(await download(filesApi.download, { params, query: { size } })),
  });
}

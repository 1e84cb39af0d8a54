import type { RequestEvent } from '@resident/domain/features/maintenance/contract';
import type { RequestCategory, RequestStatus } from '@resident/domain/features/maintenance/rules';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MaintenanceTables {
  requests: {
    id: Generated<string>;
    buildingId: string;
    unitId: string | null;
    tenancyId: string | null;
    number: number;
    category: RequestCategory;
    location: string;
    description: string;
    photoKeys: string[];
    entryPermitted: boolean;
    preferredTime: string | null;
    urgent: boolean;
    status: RequestStatus;
    assigneeId: string | null;
    visitAt: Date | null;
    rating: number | null;
    followsId: string | null;
    createdBy: string;
    createdAt: Date;
    updatedAt: Date;
    resolvedAt: Date | null;
    position: GeneratedAlways<number>;
  };
  request_events: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    requestId: string;
    type: RequestEvent['type'];
    fromStatus: RequestStatus | null;
    toStatus: RequestStatus | null;
    text: string | null;
    visitAt: Date | null;
    photoKeys: Generated<string[]>;
    authorId: string;
    at: Date;
  };
}

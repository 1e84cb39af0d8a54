import type { PackageStatus } from '@resident/domain/features/packages/rules';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PackagesTables {
  packages: {
    id: Generated<string>;
    buildingId: string;
    tenancyId: string;
    carrier: string;
    trackingRef: string | null;
    location: string;
    addressee: string | null;
    photoKey: string | null;
    status: PackageStatus;
    pickupCode: string | null;
    arrivedAt: Date;
    loggedBy: string;
    remindAt: Date | null;
    collectedAt: Date | null;
    returnedAt: Date | null;
    releasedTo: string | null;
    reason: string | null;
    sequence: Generated<number>;
    position: GeneratedAlways<number>;
  };
}

import type { AmenitySettings, NewClosure } from '@resident/domain/features/amenities/contract';
import type { ColumnType, Generated } from 'kysely';

export interface AmenitiesTables {
  amenities: Omit<AmenitySettings, 'weekdayHours'> & {
    id: Generated<string>;
    buildingId: string;
    weekdayHours: ColumnType<AmenitySettings['weekdayHours'], string, string>;
  };
  amenity_closures: NewClosure & { id: Generated<string>; amenityId: string };
  bookings: {
    id: Generated<string>;
    buildingId: string;
    amenityId: string;
    tenancyId: string;
    /** The membership that holds the place. Null when staff booked for the household. */
    residentId: string | null;
    startsAt: Date;
    endsAt: Date;
    status: 'confirmed' | 'cancelled';
    cancelReason: string | null;
    /** Null when no reminder is left to send. */
    remindAt: Date | null;
    createdAt: Date;
  };
}

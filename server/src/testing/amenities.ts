import { addDays, dateIn, momentAt } from '@resident/domain/core/calendar';
import type { BodyInput } from '@resident/domain/core/endpoint';
import { amenitiesApi, type Amenity } from '@resident/domain/features/amenities/contract';
import type { Client } from './client';
import type { TestBuilding } from './people';

export const rooftop = {
  name: 'Rooftop',
  rules: 'No glass.',
  openTime: '09:00',
  closeTime: '12:00',
  slotMinutes: 60,
  capacity: 1,
  maxActivePerUnit: 2,
};

export function addAmenity(
  manager: Client,
  settings: Partial<BodyInput<typeof amenitiesApi.create>> = {},
): Promise<Amenity> {
  return manager.call(amenitiesApi.create, { body: { ...rooftop, ...settings } });
}

export function dayAhead({ timezone, world }: TestBuilding, days: number): string {
  return addDays(dateIn(timezone, world.now()), days);
}

/** When the building's clock shows `time`, so many days from today. */
export function timeAhead(building: TestBuilding, days: number, time: string): string {
  return momentAt(building.timezone, dayAhead(building, days), time).toISOString();
}

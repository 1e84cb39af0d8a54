import type { Membership } from '@resident/domain/features/accounts/contract';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    /** The date is that of the staff day view. */
    Amenities: { date?: string } | undefined;
    Amenity: { amenityId: string; date?: string };
    AmenityEditor: { amenityId?: string } | undefined;
    Bookings: { period?: string } | undefined;
    Booking: { bookingId: string };
  }
}

/** Managers see the section before there is anything in it, since they add the first amenity there. */
function isFor(membership: Membership): boolean {
  if (!membership.building.hasAmenities || !holding('amenities.use')(membership)) return false;
  return membership.hasActiveAmenity || holding('amenities.manage')(membership);
}

export const amenitiesSections: Section[] = [
  {
    path: 'amenities',
    label: 'amenities.title',
    icon: CalendarDays,
    isFor,
    screens: [
      screen('Amenities', '', () => import('./AmenitiesScreen')),
      screen('Bookings', 'bookings', () => import('./BookingsScreen')),
      screen('Booking', 'bookings/:bookingId', () => import('./BookingScreen')),
      screen('AmenityEditor', 'edit', () => import('./staff/AmenityEditorScreen')),
      screen('Amenity', ':amenityId', () => import('./AmenityScreen')),
    ],
  },
];

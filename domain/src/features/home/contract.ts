import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { booking } from '../amenities/contract';
import { requestSummary } from '../maintenance/contract';
import { moveInCard } from '../move-in/contract';
import { waitingParcel } from '../packages/contract';
import { rentCard } from '../rent/contract';
import { postSummary } from '../updates/contract';

const home = z.object({
  moveIn: moveInCard,
  rent: rentCard,
  /** The first few open requests. */
  requests: z.array(requestSummary),
  packages: z.array(waitingParcel),
  nextBooking: booking.nullable(),
  /** The latest three. */
  posts: z.array(postSummary),
});

export const homeApi = {
  get: endpoint({
    summary: "Every card of a resident's Home, in one call",
    method: 'GET',
    path: `${M}/home`,
    access: 'home.read',
    output: home,
    topics: ['moveIn', 'requests', 'packages', 'bookings', 'posts', 'charges'],
  }),
};

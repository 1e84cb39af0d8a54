import { jsonBuildObject } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import { nextBookingCard } from '../amenities/surface';
import { openRequestsCard } from '../maintenance/surface';
import { moveInCard } from '../move-in/surface';
import { waitingPackagesCard } from '../packages/surface';
import { rentCard } from '../rent/surface';
import { latestPostsCard } from '../updates/surface';

/** Every feature's card rides in this one statement. */
export const cards = statement(
  { now: 'timestamptz', takesPayments: 'boolean' },
  (eb, { now, takesPayments }) =>
    jsonBuildObject({
      moveIn: moveInCard(),
      rent: rentCard(eb, takesPayments),
      requests: openRequestsCard(eb),
      packages: waitingPackagesCard(eb),
      nextBooking: nextBookingCard(eb, now),
      posts: latestPostsCard(eb),
    }),
);

import { homeApi } from '@resident/domain/features/home/contract';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import type { Feature } from '../../core/feature';
import { quickRead } from '../../core/http/handler';
import { nextBookingCard } from '../amenities/surface';
import { openRequestsCard } from '../maintenance/surface';
import { moveInCard } from '../move-in/surface';
import { waitingPackagesCard } from '../packages/surface';
import { rentCard } from '../rent/surface';
import { latestPostsCard } from '../updates/surface';

/** Every feature's card rides in this one statement. */
const cards = statement({ now: 'timestamptz', takesPayments: 'boolean' }, (eb, { now, takesPayments }) =>
  jsonBuildObject({
    moveIn: moveInCard(),
    rent: rentCard(eb, takesPayments),
    requests: openRequestsCard(eb),
    packages: waitingPackagesCard(eb),
    nextBooking: nextBookingCard(eb, now),
    posts: latestPostsCard(eb),
  }),
);

export const home: Feature = {
  handlers: [quickRead(homeApi.get, ({ ask, now, takesPayments }) => ask(cards, { now, takesPayments }))],
};

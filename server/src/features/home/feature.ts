import { homeApi } from '@resident/domain/features/home/contract';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import type { Feature } from '../../core/feature';
import { quickRead } from '../../core/http/handler';
import { openRequestsCard } from '../maintenance/surface';
import { waitingPackagesCard } from '../packages/surface';

/** Every feature's card rides in this one statement. */
const cards = statement({}, (eb) =>
  jsonBuildObject({
    requests: openRequestsCard(eb),
    packages: waitingPackagesCard(eb),
  }),
);

export const home: Feature = { handlers: [quickRead(homeApi.get, ({ ask }) => ask(cards, {}))] };

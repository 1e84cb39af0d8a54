import { setupApi } from '@resident/domain/features/portfolio/setup-contract';
import { type RawBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { statement } from '../../core/access/statement';
import { type Handler, quickRead, write } from '../../core/http/handler';
import { hasMoveInSteps } from '../move-in/surface';
import { announceUnits } from './access-changes';

function any(rows: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (select from ${rows} and "buildingId" = actor."buildingId")`;
}

const setup = statement({}, (eb) =>
  jsonBuildObject({
    hidden: sql<boolean>`(select "setupHidden" or "isArchived" from buildings where id = actor."buildingId")`,
    done: jsonBuildObject({
      building: sql<boolean>`true`,
      units: any(sql`units where not "isRetired"`),
      residents: any(sql`tenancies where "movedOutOn" is null`),
      moveInSteps: hasMoveInSteps(eb.ref('actor.buildingId')),
      staff: any(sql`memberships m where status = 'active' and "tenancyId" is null
        and not (select "isAdmin" from users where id = m."userId")`),
      invitations: any(sql`tenancies t where "movedOutOn" is null and exists (
        select from memberships where "tenancyId" = t.id and (status = 'active' or "inviteSentAt" is not null))`),
    }),
  }),
);

export const setupHandlers: Handler[] = [
  quickRead(setupApi.getSetup, ({ ask }) => ask(setup, {})),

  write(setupApi.hideSetup, async (work) => {
    const { buildingId } = work.actor;
    await work.db.updateTable('buildings').set({ setupHidden: true }).where('id', '=', buildingId).execute();
    announceUnits(work, buildingId);
    return { ok: true };
  }),
];

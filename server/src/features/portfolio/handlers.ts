import { dateIn } from '@resident/domain/core/calendar';
import { portfolioApi } from '@resident/domain/features/portfolio/contract';
import { checked, type Handler, write } from '../../core/http/handler';
import { getUnit, listUnits } from './queries';
import { removeMember } from './remove-member';
import { startTenancy } from './tenancies';

export const handlers: Handler[] = [
  checked(portfolioApi.listUnits, ({ db, actor, query, now }) =>
    listUnits(db, actor, query, dateIn(actor.timezone, now)),
  ),

  checked(portfolioApi.getUnit, ({ db, actor, params, now }) =>
    getUnit(db, actor, params.unitId, now, dateIn(actor.timezone, now)),
  ),

  write(portfolioApi.startTenancy, async (work, { body }) => ({ id: await startTenancy(work, body) })),

  write(portfolioApi.removeMember, async (work, { params }) => {
    await removeMember(work, params.memberId);
    return { ok: true };
  }),
];

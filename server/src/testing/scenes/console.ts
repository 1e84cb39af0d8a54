import { consoleApi as api } from '@resident/domain/features/console/contract';
import { rentApi } from '@resident/domain/features/rent/contract';
import { type FeatureScenes, scene } from '../scene';
import { managers, repairers, staff } from '../stage';

const anyStaff = [...staff, 'otherManager'] as const;
const anyManager = [...managers, 'otherManager'] as const;
const anyRepairer = [...repairers, 'otherManager'] as const;
const anyDesk = [...anyManager, 'desk'] as const;

export const staffConsole: FeatureScenes = {
  scenes: [
    scene(api.today, { allowed: anyStaff }),
    scene(api.compare, { allowed: anyStaff }),
    scene(api.repairTrend, { allowed: anyRepairer }),
    scene(api.rentTrend, { allowed: anyManager }),
    scene(api.search, { allowed: anyStaff, prepare: () => ({ query: { search: '4B' } }) }),
    scene(api.audit, { allowed: anyManager, prepare: () => ({ query: { show: 'all' as const } }) }),
    scene(api.exportRequests, { allowed: anyRepairer }),
    scene(api.exportPackages, { allowed: anyDesk }),
    scene(api.exportResidents, { allowed: anyDesk }),
    scene(api.exportBookings, { allowed: anyDesk }),
    scene(api.exportAudit, { allowed: anyManager, prepare: () => ({ query: { show: 'all' as const } }) }),
    scene(rentApi.exportArrears, { allowed: anyManager }),
  ],
};

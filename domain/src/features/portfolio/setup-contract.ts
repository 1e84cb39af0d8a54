import * as z from 'zod';
import { endpoint, M } from '../../core/endpoint';
import { done } from '../../core/fields';

export const setupSteps = ['building', 'units', 'residents', 'moveInSteps', 'staff', 'invitations'] as const;
export type SetupStep = (typeof setupSteps)[number];

const setup = z.object({ hidden: z.boolean(), done: z.record(z.enum(setupSteps), z.boolean()) });
export type Setup = z.infer<typeof setup>;

export const setupApi = {
  getSetup: endpoint({
    summary: "Which steps of the building's set-up are done",
    method: 'GET',
    path: `${M}/setup`,
    access: 'tenancies.manage',
    output: setup,
    topics: ['units', 'moveIn', 'buildings'],
  }),
  hideSetup: endpoint({
    summary: 'Stop offering the steps that are left',
    method: 'POST',
    path: `${M}/setup/hide`,
    access: 'tenancies.manage',
    output: done,
    topics: ['units'],
  }),
};

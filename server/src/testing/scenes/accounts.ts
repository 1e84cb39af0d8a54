import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { issueCode } from '../../features/accounts/codes';
import { addPerson } from '../people';
import { type FeatureScenes, scene } from '../scene';
import { everyone, managers, residents, signedIn, staff, type Stage, unique } from '../stage';

const directoryReaders = ['resident', ...managers, 'desk'] as const;

function residentProfile(stage: Stage): { name: string; phone: string } {
  return {
    // Neighbours see it on the board.
    name: stage.marker('Resident name', [...residents, ...staff]),
    phone: stage.marker('phone', directoryReaders, '(212) 555 0142'),
  };
}

export const accounts: FeatureScenes = {
  async furnish(stage) {
    const { resident, manager } = stage.cast;
    await resident.call(api.saveProfile, { body: residentProfile(stage) });
    stage.marker('email', directoryReaders, resident.email);
    stage.marker('staff email', managers, manager.email);
  },
  scenes: [
    scene(api.signInOptions, { allowed: everyone }),
    scene(api.requestCode, {
      allowed: everyone,
      prepare: () => ({ body: { email: `${unique()}@example.com` } }),
    }),
    scene(api.signIn, {
      allowed: everyone,
      async prepare({ world }) {
        const email = `${unique()}@example.com`;
        return { body: { email, code: await issueCode(world.services, email, world.now()) } };
      },
    }),
    scene(api.refresh, {
      allowed: everyone,
      prepare: async ({ world }) => ({ body: { refreshToken: (await addPerson(world)).refreshToken } }),
    }),
    scene(api.signOut, { allowed: signedIn, prepare: () => ({ body: { everywhere: false } }) }),
    scene(api.me, { allowed: signedIn }),
    scene(api.saveProfile, {
      allowed: signedIn,
      hints: ['resident', ...staff],
      prepare: (stage, caller) => ({
        body: caller === 'resident' ? residentProfile(stage) : { name: caller },
      }),
    }),
  ],
};

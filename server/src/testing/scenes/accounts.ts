import { accountsApi as api } from '@resident/domain/features/accounts/contract';
import { type Errand, issueCode } from '../../features/accounts/codes';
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

async function withCode(
  { world }: Stage,
  errand: Errand,
): Promise<{ body: { email: string; code: string } }> {
  const code = '271828';
  await issueCode(world.services, errand, world.now(), code);
  return { body: { email: errand.email, code } };
}

const someAddress = (): { body: { email: string } } => ({ body: { email: `${unique()}@example.com` } });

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
      prepare: someAddress,
    }),
    scene(api.signIn, {
      allowed: everyone,
      prepare: (stage) => withCode(stage, { to: 'signIn', ...someAddress().body }),
    }),
    scene(api.refresh, {
      allowed: everyone,
      prepare: async ({ world }) => ({ body: { refreshToken: (await addPerson(world)).refreshToken } }),
    }),
    scene(api.signOut, { allowed: signedIn, prepare: () => ({ body: { everywhere: false } }) }),
    scene(api.requestEmailChange, { allowed: signedIn, prepare: someAddress }),
    scene(api.changeEmail, {
      allowed: signedIn,
      hints: ['resident', ...staff],
      // To the address that they have, since other scenes know the cast by it.
      prepare(stage, caller) {
        const { userId, email } = stage.cast[caller as (typeof signedIn)[number]];
        return withCode(stage, { to: 'changeEmail', userId, email });
      },
    }),
    scene(api.downloadData, { allowed: signedIn }),
    scene(api.requestDeletion, { allowed: everyone, prepare: someAddress }),
    scene(api.deleteAccount, {
      allowed: everyone,
      prepare: async (stage) =>
        withCode(stage, { to: 'deleteAccount', email: (await addPerson(stage.world)).email }),
    }),
    scene(api.me, { allowed: signedIn }),
    scene(api.chooseLanguage, {
      allowed: signedIn,
      hints: ['resident'],
      prepare: () => ({ body: { language: 'en' as const } }),
    }),
    scene(api.saveProfile, {
      allowed: signedIn,
      hints: ['resident', ...staff],
      prepare: (stage, caller) => ({
        body: caller === 'resident' ? residentProfile(stage) : { name: caller },
      }),
    }),
  ],
};

import type { Endpoint } from '@resident/domain/core/endpoint';
import { endpoints } from '@resident/domain/endpoints';
import type { Scene } from './scene';
import { accounts } from './scenes/accounts';
import { admin } from './scenes/admin';
import { amenities } from './scenes/amenities';
import { community } from './scenes/community';
import { staffConsole } from './scenes/console';
import { documents } from './scenes/documents';
import { files } from './scenes/files';
import { home } from './scenes/home';
import { imports } from './scenes/imports';
import { maintenance } from './scenes/maintenance';
import { moveIn } from './scenes/move-in';
import { notifications } from './scenes/notifications';
import { office } from './scenes/office';
import { operations } from './scenes/operations';
import { packages } from './scenes/packages';
import { portfolio } from './scenes/portfolio';
import { rent } from './scenes/rent';
import { stores } from './scenes/stores';
import { updates } from './scenes/updates';
import { gatherCast, seeOffLeavers, type Stage } from './stage';
import type { World } from './world';

const features = [
  accounts,
  admin,
  files,
  home,
  staffConsole,
  maintenance,
  portfolio,
  documents,
  notifications,
  updates,
  moveIn,
  packages,
  amenities,
  rent,
  imports,
  community,
  office,
  operations,
  stores,
];

export function scenesOf(endpoint: Endpoint): Scene[] {
  return features.flatMap(({ scenes }) => scenes).filter((scene) => scene.endpoint === endpoint);
}

export const namedScenes: [string, Scene][] = [...endpoints].flatMap(([name, endpoint]) =>
  scenesOf(endpoint).map((scene): [string, Scene] => [`${name} ${scene.about}`.trim(), scene]),
);

export async function setStage(world: World): Promise<Stage> {
  const stage = await gatherCast(world);
  for (const { furnish } of features) await furnish?.(stage);
  await seeOffLeavers(stage);
  return stage;
}

import type { Endpoint } from '@resident/domain/core/endpoint';
import { endpoints } from '@resident/domain/endpoints';
import type { Scene } from './scene';
import { accounts } from './scenes/accounts';
import { admin } from './scenes/admin';
import { files } from './scenes/files';
import { home } from './scenes/home';
import { maintenance } from './scenes/maintenance';
import { portfolio } from './scenes/portfolio';
import { gatherCast, seeOffLeavers, type Stage } from './stage';
import type { World } from './world';

const features = [accounts, admin, files, home, maintenance, portfolio];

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

import { homeApi } from '@resident/domain/features/home/contract';
import { type FeatureScenes, scene } from '../scene';
import { residents } from '../stage';

export const home: FeatureScenes = { scenes: [scene(homeApi.get, { allowed: residents })] };

import type { FeatureScenes } from '../scene';

export const moveIn: FeatureScenes = { scenes: [] };

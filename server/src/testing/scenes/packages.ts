import type { FeatureScenes } from '../scene';

export const packages: FeatureScenes = { scenes: [] };

import type { FeatureScenes } from '../scene';

export const rent: FeatureScenes = { scenes: [] };

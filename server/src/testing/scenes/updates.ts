import type { FeatureScenes } from '../scene';

export const updates: FeatureScenes = { scenes: [] };

import type { FeatureScenes } from '../scene';

export const notifications: FeatureScenes = { scenes: [] };

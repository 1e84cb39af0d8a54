import type { FeatureScenes } from '../scene';

export const community: FeatureScenes = { scenes: [] };

import type { FeatureScenes } from '../scene';

export const office: FeatureScenes = { scenes: [] };

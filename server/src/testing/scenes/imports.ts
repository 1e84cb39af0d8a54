import type { FeatureScenes } from '../scene';

export const imports: FeatureScenes = { scenes: [] };

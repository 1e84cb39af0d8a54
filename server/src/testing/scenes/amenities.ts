import type { FeatureScenes } from '../scene';

export const amenities: FeatureScenes = { scenes: [] };

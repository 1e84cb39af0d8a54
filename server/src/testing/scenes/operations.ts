import { operationsApi } from '@resident/domain/features/operations/contract';
import { type FeatureScenes, scene } from '../scene';

export const operations: FeatureScenes = {
  scenes: [
    scene(operationsApi.listFailures, { allowed: ['admin'] }),
    scene(operationsApi.retry, { allowed: ['admin'], prepare: () => ({ body: { name: 'send-mail' } }) }),
  ],
};

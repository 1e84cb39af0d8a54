import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';

export async function samplePackages(_work: Work, _cast: Cast): Promise<void> {}

import type { Work } from '../../core/work';
import type { Cast } from '../../demo/cast';

export async function sampleRent(_work: Work, _cast: Cast): Promise<void> {}

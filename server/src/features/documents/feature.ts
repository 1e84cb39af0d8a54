import type { Feature } from '../../core/feature';
import { handlers } from './handlers';
import { documentFiles } from './queries';

export const documents: Feature = { handlers, fileOwners: [documentFiles] };

import type { Feature } from '../../core/feature';
import { documentFiles } from './files';
import { handlers } from './handlers';

export const documents: Feature = { handlers, fileOwners: [documentFiles] };

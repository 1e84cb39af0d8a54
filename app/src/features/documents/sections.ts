import FileText from 'lucide-react-native/icons/file-text';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Documents: undefined;
  }
}

export const documentsSections: Section[] = [
  {
    path: 'documents',
    label: 'documents.title',
    icon: FileText,
    isFor: holding('documents.read'),
    screens: [screen('Documents', '', () => import('./DocumentsScreen'))],
  },
];

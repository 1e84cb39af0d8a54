import type { ImportKind } from '@resident/domain/features/imports/columns';
import FileUp from 'lucide-react-native/icons/file-up';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Imports: { kind?: string } | undefined;
    ImportPreview: { kind: ImportKind; draftId: string };
  }
}

/** Other sections link to `import?kind=charges` or `import?kind=roster`. */
export const importsSections: Section[] = [
  {
    path: 'import',
    label: 'imports.title',
    icon: FileUp,
    isFor: holding('rent.manage'),
    screens: [
      screen('Imports', '', () => import('./ImportsScreen')),
      screen('ImportPreview', ':kind/:draftId', () => import('./ImportPreviewScreen')),
    ],
  },
];

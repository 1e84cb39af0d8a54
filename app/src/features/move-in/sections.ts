import { moveInApi } from '@resident/domain/features/move-in/contract';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useRead } from '../../core/reads';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Checklist: undefined;
    ChecklistStep: { stepId: string };
    MoveIns: { status?: string; memberId?: string } | undefined;
    MoveIn: { memberId: string };
    MoveInSteps: undefined;
    StepEditor: { stepId?: string } | undefined;
  }
}

export const moveInSections: Section[] = [
  {
    path: 'move-in',
    label: 'moveIn.title',
    icon: ClipboardCheck,
    isFor: holding('moveIn.own'),
    screens: [
      screen('Checklist', '', () => import('./ChecklistScreen')),
      screen('ChecklistStep', ':stepId', () => import('./ChecklistStepScreen')),
    ],
  },
  {
    path: 'move-ins',
    label: 'moveIn.queue.title',
    icon: ClipboardCheck,
    isFor: holding('moveIn.manage'),
    screens: [
      screen('MoveIns', '', () => import('./staff/MoveInsScreen')),
      screen('MoveIn', 'people/:memberId', () => import('./staff/MoveInScreen')),
      screen('MoveInSteps', 'steps', () => import('./staff/MoveInStepsScreen')),
      screen('StepEditor', 'step', () => import('./staff/StepEditorScreen')),
    ],
    useCount: () => useRead(moveInApi.counts).data?.review,
  },
];

import type { MoveInCard as Steps } from '@resident/domain/features/move-in/contract';
import { progressOf } from '@resident/domain/features/move-in/rules';
import type { ReactNode } from 'react';
import { useOpenPath } from '../../core/navigation';
import { Pressable } from '../../ui/Pressable';
import { radius } from '../../ui/theme';
import { ProgressCard } from './ProgressCard';

export function MoveInCard({ steps }: { steps: Steps }): ReactNode {
  const open = useOpenPath();
  // A new roommate may have nothing left to do, if the household has booked its time.
  if (steps.length === 0 || progressOf(steps).finished) return null;
  return (
    <Pressable onPress={() => open('move-in')} style={{ borderRadius: radius.card }}>
      <ProgressCard steps={steps} />
    </Pressable>
  );
}

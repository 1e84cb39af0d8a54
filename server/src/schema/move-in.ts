import type { StepStatus, StepType } from '@resident/domain/features/move-in/rules';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MoveInTables {
  move_in_steps: {
    id: Generated<string>;
    buildingId: string;
    position: number;
    title: string;
    body: string;
    type: StepType;
    required: boolean;
    version: Generated<number>;
    removed: Generated<boolean>;
  };
  move_in_submissions: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    buildingId: string;
    stepId: string;
    memberId: string;
    status: Exclude<StepStatus, 'pending'>;
    title: string;
    body: string;
    value: string | null;
    fileKey: string | null;
    rejectReason: string | null;
    submittedAt: Date | null;
    eraseAt: Date | null;
  };
  move_in_slots: { id: Generated<string>; stepId: string; startsAt: Date; endsAt: Date; capacity: number };
  move_in_bookings: { tenancyId: string; stepId: string; slotId: string | null };
  finished_move_ins: { memberId: string; at: Date };
}

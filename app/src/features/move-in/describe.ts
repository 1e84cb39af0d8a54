import type { Formats } from '@resident/domain/core/format';
import type { Span } from '@resident/domain/core/slots';
import type { Step } from '@resident/domain/features/move-in/contract';
import type { StepStatus, StepType } from '@resident/domain/features/move-in/rules';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUp from 'lucide-react-native/icons/file-up';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { Tone } from '../../ui/theme';
import { t } from '../../ui/translate';

export const typeIcons: Record<StepType, LucideIcon> = {
  acknowledge: ScrollText,
  upload: FileUp,
  info: PenLine,
  slot: CalendarClock,
};

const statusTones: Record<StepStatus, Tone> = {
  pending: 'accent',
  submitted: 'info',
  approved: 'neutral',
  rejected: 'danger',
  waived: 'neutral',
};

export function statusLook(status: StepStatus): { label: string; tone: Tone } {
  return { label: t(`moveIn.status.${status}`), tone: statusTones[status] };
}

export function describeKind({ type, required }: Step): string {
  return t(`moveIn.type.${type}`) + (required ? '' : ` · ${t('moveIn.optional')}`);
}

export function describeSlot({ startsAt, endsAt }: Span, formats: Formats, now: Date): string {
  return t('moveIn.slots.span', {
    day: formats.day(startsAt, now),
    from: formats.time(startsAt),
    to: formats.time(endsAt),
  });
}

import type { RequestDetail, RequestSummary } from '@resident/domain/features/maintenance/contract';
import { isOpen, type RequestCategory } from '@resident/domain/features/maintenance/rules';
import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import { joined } from '../../ui/joined';
import { t } from '../../ui/translate';

export const categoryIcons: Record<RequestCategory, LucideIcon> = {
  plumbing: Droplets,
  electrical: Zap,
  appliance: Refrigerator,
  hvac: Thermometer,
  other: Wrench,
};

const longestHeadline = 48;

/** The description's first sentence, cut between words if long, to stand for the request in a list. */
export function headline({ description }: Pick<RequestSummary, 'description'>): string {
  // A very short opening, such as a greeting, says too little.
  const opening = description.replace(/\s+/g, ' ').replace(/^(.{15,}?)\.( .*)?$/, '$1');
  const letters = Array.from(opening);
  if (letters.length <= longestHeadline) return letters.join('');
  const start = letters.slice(0, longestHeadline).join('');
  return `${start.replace(/[.,;:]? \S{0,20}$/, '')}…`;
}

export function placeOf({ unitLabel }: RequestSummary): string {
  return unitLabel ?? t('maintenance.commonArea');
}

/** What a household that has left allowed says nothing of whoever lives there now. */
export function accessOf({ unitLabel, householdLeft, entryPermitted, preferredTime }: RequestDetail): string {
  if (householdLeft) return '';
  const entry = entryPermitted ? 'entryPermitted' : 'entryNotPermitted';
  return joined(unitLabel !== null && t(`maintenance.detail.${entry}`), preferredTime);
}

/** A closed request is no longer urgent. */
export function isPressing({ urgent, status }: RequestSummary): boolean {
  return urgent && isOpen(status);
}

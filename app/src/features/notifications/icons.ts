import type { Category } from '@resident/domain/features/notifications/rules';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Mail from 'lucide-react-native/icons/mail';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Package from 'lucide-react-native/icons/package';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

export const categoryIcons: Record<Category, LucideIcon> = {
  updates: Megaphone,
  requests: Wrench,
  moveIn: ClipboardCheck,
  packages: Package,
  bookings: Calendar,
  rent: Wallet,
  community: MessagesSquare,
  office: Mail,
};

import Receipt from 'lucide-react-native/icons/receipt';
import { holding, screen, type Section } from '../../core/sections';

declare module '../../core/navigation' {
  interface Screens {
    Rent: { show?: string } | undefined;
    Charge: { chargeId: string };
    Books: { view?: string; period?: string; search?: string; tenancyId?: string } | undefined;
    Ledger: { tenancyId: string };
  }
}

const charge = screen('Charge', 'charges/:chargeId', () => import('./ChargeScreen'));

export const rentSections: Section[] = [
  {
    path: 'rent',
    label: 'rent.title',
    icon: Receipt,
    isFor: holding('rent.pay'),
    screens: [screen('Rent', '', () => import('./RentScreen')), charge],
  },
  {
    path: 'books',
    label: 'rent.title',
    icon: Receipt,
    isFor: holding('rent.manage'),
    screens: [
      screen('Books', '', () => import('./staff/BooksScreen')),
      screen('Ledger', 'ledgers/:tenancyId', () => import('./staff/LedgerScreen')),
      charge,
    ],
  },
];

import Package from 'lucide-react-native/icons/package';
import { holding, screen, type Section } from '../../core/sections';
import { usePackageCounts } from './queries';

declare module '../../core/navigation' {
  interface Screens {
    Packages: { status?: string } | undefined;
    Package: { packageId: string };
    PackageDesk: { status?: string; search?: string; packageId?: string } | undefined;
    LogPackages: undefined;
    HandOver: undefined;
    DeskPackage: { packageId: string };
  }
}

export const packagesSections: Section[] = [
  {
    path: 'packages',
    label: 'packages.title',
    icon: Package,
    isFor: holding('packages.own'),
    screens: [
      screen('Packages', '', () => import('./PackagesScreen')),
      screen('Package', ':packageId', () => import('./PackageScreen')),
    ],
  },
  {
    path: 'package-desk',
    label: 'packages.title',
    icon: Package,
    isFor: holding('packages.work'),
    screens: [
      screen('PackageDesk', '', () => import('./staff/PackageDeskScreen')),
      screen('LogPackages', 'log', () => import('./staff/LogPackagesScreen')),
      screen('HandOver', 'hand-over', () => import('./staff/HandOverScreen')),
      screen('DeskPackage', ':packageId', () => import('./staff/DeskPackageScreen')),
    ],
    useCount: () => usePackageCounts().waiting,
  },
];

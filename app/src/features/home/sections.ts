import House from 'lucide-react-native/icons/house';
import { holding, type Section } from '../../core/sections';
import { HomeScreen } from './HomeScreen';

declare module '../../core/navigation' {
  interface Screens {
    Home: undefined;
  }
}

export const homeSections: Section[] = [
  {
    path: 'home',
    label: 'home.title',
    icon: House,
    isFor: holding('home.read'),
    // Not lazy: it is what most visits open.
    screens: [{ name: 'Home', path: '', component: HomeScreen }],
  },
];

import { Linking } from 'react-native';
import { toast } from './toast';

/** Calls a number. A device that cannot call shows it instead. */
export function dial(phone: string): void {
  // A comma makes the phone pause before it dials an extension.
  const digits = phone.replace(/x|ext/i, ',').replace(/[^\d+,]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() => toast(phone));
}

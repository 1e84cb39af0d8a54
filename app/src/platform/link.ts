import { Linking } from 'react-native';

/** Makes a piece of text open an outside address. A phone with no app for it does nothing. */
export function linkProps(href: string): object {
  return { onPress: () => void Linking.openURL(href).catch(() => undefined) };
}

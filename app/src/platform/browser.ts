import { Linking } from 'react-native';

/** Sends the person to another site, from which a link will lead them back. */
export async function leaveFor(url: string): Promise<void> {
  await Linking.openURL(url);
}

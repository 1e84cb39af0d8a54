import { Share } from 'react-native';

/** Opens the system's share sheet. Only the web twin copies. */
export async function shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

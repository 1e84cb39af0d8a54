import { addEventListener } from '@react-native-community/netinfo';

/** Reports the present state, then every change. A state not yet known counts as online. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => {
    listener(isConnected !== false);
  });
}

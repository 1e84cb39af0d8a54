import { useEffect } from 'react';
import { Linking } from 'react-native';
import { serverUrl } from '../platform/server';

// A browser keeps a link in its address bar. A phone tells of it once, perhaps before anyone is signed in.
let waiting: ReturnType<typeof Linking.getInitialURL> | undefined;
let follow: ((url: string) => void) | undefined;

/** Keeps the link that started the app, or the latest since, until there is a navigator. */
export function useOpenedLinks(): void {
  useEffect(() => {
    waiting = Linking.getInitialURL();
    const opened = Linking.addEventListener('url', ({ url }) => {
      if (follow) follow(url);
      else waiting = Promise.resolve(url);
    });
    return () => opened.remove();
  }, []);
}

/** Each link is followed once, so the next person to sign in is not sent there too. */
export const openedLinks = {
  async getInitialURL(): Promise<string> {
    const link = waiting;
    waiting = undefined;
    return (await link) ?? serverUrl;
  },
  subscribe(listener: (url: string) => void): () => void {
    follow = listener;
    return () => (follow = undefined);
  },
};

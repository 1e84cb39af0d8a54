import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { useSession } from '../src/core/session';
import { App } from '../src/shell/App';

// Otherwise the tabs that are not shown stay in the page, within reach of the keyboard.
enableScreens();

// The next person to sign in starts at the beginning, not where the last one left off.
useSession.subscribe(({ status, lapsed }, before) => {
  if (before.status === 'signedIn' && status === 'signedOut' && !lapsed) history.replaceState(null, '', '/');
});

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');
createRoot(root).render(<App />);

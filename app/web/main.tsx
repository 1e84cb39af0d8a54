import { notifyManager } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { readMeAhead } from '../src/core/reads';
import { useSession } from '../src/core/session';
import { App } from '../src/shell/App';

// An answer is drawn in the task that brings it, not a timer later.
notifyManager.setScheduler(queueMicrotask);

// The next person to sign in starts at the beginning, not where the last one left off.
useSession.subscribe(({ status, lapsed }, before) => {
  if (before.status === 'signedIn' && status === 'signedOut' && !lapsed) history.replaceState(null, '', '/');
});

void readMeAhead();

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');
createRoot(root).render(<App />);

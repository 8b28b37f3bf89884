const LOCK = 'planner-ringer';

interface Ringer {
  start(): void;
  stop(): void;
}

/**
 * Of the app's tabs, the one last used rings, and another takes over when it closes. Returns
 * whether this tab rings from the start.
 */
export function ringInOneTab(ringer: Ringer): boolean {
  // Only a secure page has locks.
  const locks = navigator.locks as LockManager | undefined;
  if (!locks) return true;

  let isRinger = !document.hidden;
  let waiting: AbortController | undefined;
  const become = (rings: boolean) => {
    if (isRinger === rings) return;
    isRinger = rings;
    if (rings) ringer.start();
    else ringer.stop();
  };

  const request = (steal: boolean) => {
    waiting?.abort();
    const own = (waiting = new AbortController());
    const holdUntilClosed = () => {
      become(true);
      return new Promise<never>(() => {});
    };
    locks
      .request(LOCK, steal ? { steal } : { signal: own.signal }, holdUntilClosed)
      .catch((error: Error) => {
        if (own.signal.aborted) return;
        // Another tab has taken the lock. If locks are refused instead, ringing twice beats silence.
        const wasTaken = error.name === 'AbortError';
        become(!wasTaken);
        if (wasTaken) request(false);
      });
  };

  const claim = () => !isRinger && !document.hidden && request(true);
  addEventListener('focus', claim);
  addEventListener('click', claim, true);
  document.addEventListener('visibilitychange', claim);
  request(isRinger);
  return isRinger;
}

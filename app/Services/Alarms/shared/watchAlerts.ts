import type { Alert } from '@Types/alarms';

interface NativeModule {
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}

/** Reads the alerts now and at each of the module's changes, until the returned function is called. */
export function watchAlerts(
  native: NativeModule,
  read: () => Promise<Alert[]>,
  listener: (alerts: Alert[]) => void,
): () => void {
  let listening = true;
  const report = () => {
    read().then((alerts) => listening && listener(alerts), console.warn);
  };
  const changes = native.addListener('onChange', report);
  report();
  return () => {
    listening = false;
    changes.remove();
  };
}

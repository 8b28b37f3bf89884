import type { IosAlarms, IosCommands } from '@Modules/planner-alarms';
import type { KeyValue } from '@Services/Storage/keyValue';

export type Send = <Name extends keyof IosCommands>(
  name: Name,
  ...fields: Parameters<IosCommands[Name]>
) => Promise<ReturnType<IosCommands[Name]>>;

const RELEASE_1_LEDGER = 'ring/';

/** Swift refuses a whole text for half of a surrogate pair, which JSON writes as an escape. */
const withoutLoneSurrogates = (json: string): string =>
  json.replace(/(\\\\)|\\ud[89a-f]../g, (_, backslash?: string) => backslash ?? '\ufffd');

/** Sends commands to the Swift core, once that has been told what rang under release 1.0.0. */
export function commandSender(native: IosAlarms, store: KeyValue): Send {
  const send: Send = async (name, ...[fields = {}]) =>
    JSON.parse(await native.run(withoutLoneSurrogates(JSON.stringify({ [name]: fields }))));

  let oldKeys = store.getAllKeys().filter((key) => key.startsWith(RELEASE_1_LEDGER));
  async function handOverLedger(): Promise<void> {
    const entries = oldKeys.flatMap((key) => {
      const dueAt = Math.round(Number(store.getString(key)));
      return dueAt ? [[key.slice(RELEASE_1_LEDGER.length), dueAt] as const] : [];
    });
    await send('adoptLedger', { ledger: Object.fromEntries(entries) });
    for (const key of oldKeys) store.remove(key);
    oldKeys = [];
  }

  return async (name, ...fields) => {
    if (oldKeys.length > 0) await handOverLedger();
    return send(name, ...fields);
  };
}

import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

/** Which of a component's sheets is open. The keyboard would cover one, so opening closes it. */
export function useSheet<Name extends string>() {
  const [name, setName] = useState<Name | null>(null);
  const close = useCallback(() => setName(null), []);
  function open(wanted: Name) {
    Keyboard.dismiss();
    setName(wanted);
  }
  return { name, open, close };
}

import { Fragment, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  detail?: string;
  answers: { label: string; kind: 'primary' | 'plain' | 'danger'; onPress: () => void }[];
  cancelLabel?: string;
}

const useQuestion = create<{ sheet: ReactNode; key: number }>(() => ({ sheet: null, key: 0 }));
const close = () => useQuestion.setState({ sheet: null });

/** Shows a sheet from an event handler, in place of any that was shown this way. */
export function showSheet(render: (close: () => void) => ReactNode): void {
  Keyboard.dismiss();
  useQuestion.setState(({ key }) => ({ sheet: render(close), key: key + 1 }));
}

/** Asks in a bottom sheet. Closing the sheet answers nothing. */
export function ask({ title, detail, answers, cancelLabel = 'Cancel' }: Question): void {
  showSheet(() => (
    <Sheet title={title} onClose={close}>
      {detail !== undefined && <AppText tone="muted">{detail}</AppText>}
      {answers.map(({ label, kind, onPress }) => (
        <Button
          key={label}
          label={label}
          kind={kind}
          onPress={() => {
            close();
            onPress();
          }}
        />
      ))}
      <Button label={cancelLabel} kind="plain" onPress={close} />
    </Sheet>
  ));
}

/** Where `ask` and `showSheet` draw. */
export function Questions() {
  const { sheet, key } = useQuestion();
  return <Fragment key={key}>{sheet}</Fragment>;
}

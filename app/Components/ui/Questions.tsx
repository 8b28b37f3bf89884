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

const useQuestion = create<{ question: Question | null }>(() => ({ question: null }));
const close = () => useQuestion.setState({ question: null });

/** Asks in a bottom sheet. Closing the sheet answers nothing. */
export function ask(question: Question): void {
  Keyboard.dismiss();
  useQuestion.setState({ question });
}

export function Questions() {
  const { question } = useQuestion();
  if (!question) return null;
  return (
    <Sheet title={question.title} onClose={close}>
      {question.detail !== undefined && <AppText tone="muted">{question.detail}</AppText>}
      {question.answers.map(({ label, kind, onPress }) => (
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
      <Button label={question.cancelLabel ?? 'Cancel'} kind="plain" onPress={close} />
    </Sheet>
  );
}

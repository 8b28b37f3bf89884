import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { RADIUS } from '@Constants/theme';
import { themedStyles, useTheme, useTints } from '@Hooks/useTheme';

import { textStyle } from './AppText';
import { noteTyping } from './strayTaps';

interface Props extends TextInputProps {
  label: string;
  colour?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, colour, invalid, style, ...rest }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const tints = useTints(colour);
  const [isFocused, setFocused] = useState(false);
  const borderColor = invalid ? theme.danger : isFocused ? tints.text : theme.card;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={theme.muted}
      selectionColor={tints.text}
      onChange={noteTyping}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.field, rest.readOnly && styles.locked, { borderColor }, style]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  field: {
    ...textStyle('body'),
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1.5,
    borderRadius: RADIUS,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.text,
    backgroundColor: theme.card,
  },
  locked: { color: theme.muted },
}));

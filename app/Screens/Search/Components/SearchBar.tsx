import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Field } from '@Components/ui/Field';
import { IconButton } from '@Components/ui/IconButton';
import { layout } from '@Components/ui/layout';
import { GAP, GUTTER, TOUCH } from '@Constants/theme';
import { useStackNavigation } from '@Hooks/useStackNavigation';

export function SearchBar({
  query,
  onChange,
}: {
  query: string;
  onChange: (text: string) => void;
}) {
  const navigation = useStackNavigation();
  const field = useRef<TextInput>(null);
  return (
    <View style={[layout.tight, styles.bar]}>
      <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <Field
        ref={field}
        label="Search"
        placeholder="Title, note or colour"
        value={query}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.field}
      />
      {query !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            label="Clear text"
            tone="muted"
            onPress={() => {
              onChange('');
              field.current?.focus();
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: GUTTER, paddingBottom: GAP },
  field: { flex: 1, minWidth: 0, paddingRight: TOUCH },
  clear: { marginLeft: -TOUCH },
});

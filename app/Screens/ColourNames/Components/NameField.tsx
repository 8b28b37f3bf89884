import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Dot } from '@Components/ui/Dot';
import { Field } from '@Components/ui/Field';
import { layout } from '@Components/ui/layout';
import { Notice } from '@Components/ui/Notice';
import { changeSettings } from '@Hooks/useSettings';
import { withColourName } from '@Planner/editing/colourNames';
import { planner } from '@Stores/planner';

const storedNames = () => planner().store.getState().settings.colourNames;

export function NameField({ colour, swatchName }: { colour: string; swatchName: string }) {
  const [text, setText] = useState(() => storedNames()[colour] ?? '');
  const [problem, setProblem] = useState<string | null>(null);
  const firstName = useRef(text);

  function change(typed: string) {
    const result = withColourName(storedNames(), colour, typed);
    setText(typed);
    setProblem('problem' in result ? result.problem : null);
    // A refused name must not leave its first letters behind as the name.
    const kept =
      'names' in result ? result : withColourName(storedNames(), colour, firstName.current);
    if ('names' in kept) changeSettings({ colourNames: kept.names });
  }

  return (
    <View style={styles.item}>
      <View style={layout.row}>
        <Dot colour={colour} size={32} />
        <Field
          label={`Name for ${swatchName}`}
          placeholder={swatchName}
          colour={colour}
          value={text}
          invalid={problem !== null}
          autoCapitalize="words"
          enterKeyHint="done"
          onChangeText={change}
          style={styles.field}
        />
      </View>
      {problem !== null && <Notice text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: 4 }, field: { flex: 1, minWidth: 0 } });

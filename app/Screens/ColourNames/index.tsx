import { KeyboardAvoidingView, ScrollView } from 'react-native';

import { AppText } from '@Components/ui/AppText';
import { layout } from '@Components/ui/layout';
import { Screen, useContentPadding } from '@Components/ui/Screen';
import { ScreenBar } from '@Components/ui/ScreenBar';
import { SWATCHES } from '@Constants/swatches';

import { NameField } from './Components/NameField';

export function ColourNamesScreen() {
  const padding = useContentPadding('nothing');
  return (
    <Screen>
      <ScreenBar title="Colour names" />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[padding, layout.stack]}
        >
          <AppText size="small" tone="muted">
            A name shows wherever its colour does, and is saved as you type. Put #school in a new
            task’s title to give it the colour called School.
          </AppText>
          {SWATCHES.map(({ colour, name }) => (
            <NameField key={colour} colour={colour} swatchName={name} />
          ))}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

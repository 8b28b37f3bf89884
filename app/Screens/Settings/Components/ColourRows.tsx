import { useState } from 'react';
import { View } from 'react-native';

import { SwatchGrid } from '@Components/Colours/SwatchGrid';
import { useColourName } from '@Components/Colours/useColourName';
import { AppText } from '@Components/ui/AppText';
import { Dot } from '@Components/ui/Dot';
import { layout } from '@Components/ui/layout';
import { LinkRow } from '@Components/ui/LinkRow';
import { Sheet } from '@Components/ui/Sheet';
import { inSwatchOrder } from '@Constants/swatches';
import { changeSettings, useSettings } from '@Hooks/useSettings';
import { useStackNavigation } from '@Hooks/useStackNavigation';

export function ColourRows() {
  const navigation = useStackNavigation();
  const { defaultColour, colourNames } = useSettings();
  const nameOf = useColourName();
  const [isChoosing, setChoosing] = useState(false);
  const names = Object.keys(colourNames).sort(inSwatchOrder).map(nameOf).join(', ');
  return (
    <>
      <LinkRow
        icon="color-palette-outline"
        label="Default colour"
        onPress={() => setChoosing(true)}
        value={
          <View style={layout.row}>
            <Dot colour={defaultColour} size={20} />
            <AppText tone="muted">{nameOf(defaultColour)}</AppText>
          </View>
        }
      />
      <LinkRow
        icon="pricetag-outline"
        label="Colour names"
        detail={names || 'Call a colour School, Work or Health'}
        onPress={() => navigation.navigate('ColourNames')}
      />
      {isChoosing && (
        <Sheet title="Default colour" onClose={() => setChoosing(false)}>
          <AppText tone="muted">New tasks start in {nameOf(defaultColour)}.</AppText>
          <SwatchGrid
            value={defaultColour}
            onChange={(colour) => {
              changeSettings({ defaultColour: colour });
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

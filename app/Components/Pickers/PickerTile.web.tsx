import { type CSSProperties, useState } from 'react';
import { View } from 'react-native';

import { textStyle } from '@Components/ui/AppText';
import { RADIUS } from '@Constants/theme';
import { useTheme, useTints } from '@Hooks/useTheme';
import { readWall, wallText } from '@Planner/time/text';

import { type PickerTileProps, TileFace, useTileStyle } from './TileFace';

/** The browser's own input lies over the tile, and shows while it has the focus. */
export function PickerTile(props: PickerTileProps) {
  const { mode, label, value, colour, onChange } = props;
  const theme = useTheme();
  const tints = useTints(colour);
  const [isFocused, setFocused] = useState(false);
  /** Null unless keys are being used. Half-typed text is held here, since it is not yet a time. */
  const [typed, setTyped] = useState<string | null>(null);
  const [date = '', time = ''] = wallText(value).split('T');
  const current = mode === 'date' ? date : time;

  const style: CSSProperties = {
    ...(textStyle('body') as CSSProperties),
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    padding: '0 10px',
    border: `1.5px solid ${tints.text}`,
    borderRadius: RADIUS,
    outline: 'none',
    color: theme.text,
    background: theme.card,
    opacity: isFocused ? 1 : 0,
    cursor: 'pointer',
  };

  return (
    <View style={useTileStyle()}>
      <TileFace {...props} />
      <input
        type={mode}
        aria-label={label}
        value={typed ?? current}
        style={style}
        onClick={({ currentTarget }) => {
          setTyped(null);
          currentTarget.showPicker?.();
        }}
        onKeyDown={({ currentTarget }) => setTyped(currentTarget.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyped(null);
        }}
        onChange={({ target }) => {
          if (typed !== null) setTyped(target.value);
          const picked = readWall(
            mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`,
          );
          if (picked !== null) onChange(picked);
        }}
      />
    </View>
  );
}

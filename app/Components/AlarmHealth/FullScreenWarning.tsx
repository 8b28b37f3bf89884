import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlanner } from '@Hooks/usePlanner';
import { useTheme } from '@Hooks/useTheme';

import { LinkRow } from '../ui/LinkRow';
import { type Check, FULL_SCREEN } from './checks';
import { CheckSheet } from './CheckSheet';

/** Goes under a full-screen switch that is on. It shows only while the phone would not obey it. */
export function FullScreenWarning() {
  const theme = useTheme();
  const isWithdrawn = usePlanner((state) => state.permission?.fullScreen === false);
  const [explained, explain] = useState<Check | null>(null);
  return (
    <>
      {isWithdrawn && (
        <LinkRow
          icon="warning-outline"
          label={FULL_SCREEN.bad}
          detail="Change this in system settings"
          tone="warning"
          style={{ backgroundColor: theme.warningCard }}
          onPress={() => {
            Keyboard.dismiss();
            explain(FULL_SCREEN);
          }}
        />
      )}
      {explained && <CheckSheet check={explained} onClose={() => explain(null)} />}
    </>
  );
}

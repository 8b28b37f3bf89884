import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePlanner } from '@Hooks/usePlanner';
import { useTheme } from '@Hooks/useTheme';

import { LinkRow } from '../ui/LinkRow';
import { type Check, FULL_SCREEN, SYSTEM_ALARMS } from './checks';
import { CheckSheet } from './CheckSheet';

/** Goes under a full-screen switch that is on. It shows only while the phone would not obey it. */
export function FullScreenWarning() {
  const theme = useTheme();
  const withdrawn = usePlanner(({ permission }) =>
    [FULL_SCREEN, SYSTEM_ALARMS].find((check) => permission && check.passes(permission) === false),
  );
  const [explained, explain] = useState<Check | null>(null);
  return (
    <>
      {withdrawn && (
        <LinkRow
          icon="warning-outline"
          label={withdrawn.bad}
          detail="Change this in system settings"
          tone="warning"
          style={{ backgroundColor: theme.warningCard }}
          onPress={() => {
            Keyboard.dismiss();
            explain(withdrawn);
          }}
        />
      )}
      {explained && <CheckSheet check={explained} onClose={() => explain(null)} />}
    </>
  );
}

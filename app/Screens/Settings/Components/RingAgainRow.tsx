import { useState } from 'react';

import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { LinkRow } from '@Components/ui/LinkRow';
import { Sheet } from '@Components/ui/Sheet';
import { FULL_SCREEN_RING_AGAIN } from '@Constants/defaults';
import { RING_AGAIN_LIMIT } from '@Constants/limits';
import { changeSettings, useSettings } from '@Hooks/useSettings';
import { RING_AGAIN_CHOICES, type RingAgain } from '@Types/records';

const labelOf = (minutes: RingAgain) => (minutes === null ? 'Off' : `Every ${minutes} min`);

export function RingAgainRow() {
  const { ringAgainDefault } = useSettings();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <LinkRow
        icon="notifications-outline"
        label="Ring again"
        value={<AppText tone="muted">{labelOf(ringAgainDefault)}</AppText>}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Ring again until answered" onClose={() => setChoosing(false)}>
          <AppText size="small" tone="muted">
            For new tasks, up to {RING_AGAIN_LIMIT} times. With this off, a new full-screen task
            still starts at every {FULL_SCREEN_RING_AGAIN} min.
          </AppText>
          {[null, ...RING_AGAIN_CHOICES].map((minutes) => (
            <Button
              key={labelOf(minutes)}
              label={labelOf(minutes)}
              kind={minutes === ringAgainDefault ? 'primary' : 'plain'}
              selected={minutes === ringAgainDefault}
              onPress={() => {
                changeSettings({ ringAgainDefault: minutes });
                setChoosing(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

import { useState } from 'react';

import { attempt, toast } from '@Components/Toasts/toast';
import { AppText } from '@Components/ui/AppText';
import { Button } from '@Components/ui/Button';
import { Field } from '@Components/ui/Field';
import { LinkRow } from '@Components/ui/LinkRow';
import { Sheet } from '@Components/ui/Sheet';
import { eraseDraft } from '@Services/Storage/draftStore';
import { clearCachedExports } from '@Services/Transfer/files';
import { planner } from '@Stores/planner';
import { clearColourFilter } from '@Stores/view';

const WORD = 'DELETE';

async function eraseAll(): Promise<void> {
  await planner().eraseAll();
  clearCachedExports();
  eraseDraft();
  clearColourFilter();
  toast('All data deleted');
}

export function DeleteAllRow() {
  /** Null while the sheet is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const close = () => setTyped(null);
  return (
    <>
      <LinkRow
        icon="trash-outline"
        label="Delete all data"
        tone="danger"
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet tall title="Delete all data?" onClose={close}>
          <AppText tone="muted">
            Every task, its history, your settings and all alarms go for good. Type {WORD} to
            confirm.
          </AppText>
          <Field
            label={`Type ${WORD} to confirm`}
            placeholder={WORD}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Button
            label="Delete everything"
            kind="danger"
            disabled={typed.trim() !== WORD}
            onPress={() => {
              close();
              attempt(eraseAll);
            }}
          />
          <Button label="Cancel" kind="plain" onPress={close} />
        </Sheet>
      )}
    </>
  );
}

import { useEffect, useState } from 'react';

import { readDraft, writeDraft } from '@Services/Storage/draftStore';

import type { TaskForm } from './useTaskForm';

/** Stores a new task as it is typed, and offers one that the app was killed with. */
export function useStoredDraft({ state, saved, hasChanges, update }: TaskForm) {
  const isNew = saved === null;
  const [earlier, setEarlier] = useState(() => (isNew ? readDraft() : null));

  useEffect(() => {
    if (isNew) writeDraft(hasChanges ? state : earlier);
  }, [isNew, hasChanges, state, earlier]);

  return {
    offered: hasChanges ? null : earlier,
    restore() {
      if (earlier) update(earlier);
      setEarlier(null);
    },
    discard: () => setEarlier(null),
    /** For when the form is saved or discarded. An offer that was passed over is made again. */
    release() {
      if (isNew) writeDraft(earlier);
    },
  };
}

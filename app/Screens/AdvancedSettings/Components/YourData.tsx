import { AppText } from '@Components/ui/AppText';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRows } from './ExportRows';
import { ImportRow } from './ImportRow';

/** The rows under the "Your data" heading. */
export function YourData() {
  return (
    <>
      <ExportRows />
      <ImportRow />
      <DeleteAllRow />
      <AppText size="small" tone="muted">
        Import takes a backup, or a calendar file (.ics) from another app. Your tasks stay on this
        device. An exported file is not encrypted, so keep it somewhere private.
      </AppText>
    </>
  );
}

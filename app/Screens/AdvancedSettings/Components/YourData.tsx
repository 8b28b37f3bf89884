import { AppText } from '@Components/ui/AppText';

import { DeleteAllRow } from './DeleteAllRow';
import { ExportRow } from './ExportRow';
import { ImportRow } from './ImportRow';

/** The rows under the "Your data" heading. */
export function YourData() {
  return (
    <>
      <ExportRow />
      <ImportRow />
      <DeleteAllRow />
      <AppText size="small" tone="muted">
        Your tasks stay on this device. An exported file is not encrypted, so keep it somewhere
        private.
      </AppText>
    </>
  );
}

import { attempt } from '@Components/Toasts/toast';
import { planner } from '@Stores/planner';
import type { Settings } from '@Types/records';

import { usePlanner } from './usePlanner';

export const useSettings = (): Settings => usePlanner((state) => state.settings);

export const changeSettings = (fields: Partial<Settings>): boolean =>
  attempt(() => planner().updateSettings(fields));

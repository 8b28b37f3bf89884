import { useStore } from 'zustand';

import { planner } from '@Stores/planner';
import type { PlannerState } from '@Stores/PlannerCore';

export const usePlanner = <Slice>(select: (state: PlannerState) => Slice): Slice =>
  useStore(planner().store, select);

export const isRinging = ({ alerts }: PlannerState): boolean =>
  alerts.some((alert) => alert.takesScreen);

import { createContext, use } from 'react';

export const TabShownContext = createContext(true);

/** False in a tab that is kept behind another. A screen over the tabs does not change it. */
export const useIsTabShown = (): boolean => use(TabShownContext);

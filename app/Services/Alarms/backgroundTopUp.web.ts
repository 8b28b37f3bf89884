/** A browser runs nothing while the tab is closed. */
export const topUpInBackground: (topUp: () => Promise<boolean>) => void = () => {};

export const FOLDS = ['none', 'flat', 'half-open', 'book'] as const;
export type Fold = (typeof FOLDS)[number];

/** Posted to the app's window by the device switch and by browser tests. */
export type FoldMessage = { fold: Fold };

export type Pickers = object;

export const pickers: Pickers = {};

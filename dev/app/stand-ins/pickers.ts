import type { FilesStandIn } from './files';

export type PickersStandIn = object;

export const createPickersStandIn: (files: FilesStandIn) => PickersStandIn = () => ({});

import type { FilesStandIn } from './files';

export type ShareSheetStandIn = object;

export const createShareSheetStandIn: (files: FilesStandIn) => ShareSheetStandIn = () => ({});

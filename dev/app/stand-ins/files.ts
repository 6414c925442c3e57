export type FilesStandIn = object;

export const createFilesStandIn = (): FilesStandIn => ({});

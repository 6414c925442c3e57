import type { FilesStandIn } from './files';

export type CameraStandIn = object;

export const createCameraStandIn: (files: FilesStandIn) => CameraStandIn = () => ({});

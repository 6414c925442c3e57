import type { FilesStandIn } from './files';

export type VoiceStandIn = object;

export const createVoiceStandIn: (files: FilesStandIn) => VoiceStandIn = () => ({});

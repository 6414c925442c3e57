import type { HostedClient } from '../model/hosted-client';
import type { Transcriber } from './transcriber';

export const createHostedTranscriber: (client: HostedClient) => Transcriber = () => ({});

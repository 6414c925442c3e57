import type { HostedClient } from '../model/hosted-client';
import type { LetterModel } from './letter-model';

export const createHostedLetterModel: (client: HostedClient) => LetterModel = () => ({});

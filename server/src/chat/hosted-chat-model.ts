import type { HostedClient } from '../model/hosted-client';
import type { ChatModel } from './chat-model';

export const createHostedChatModel: (client: HostedClient) => ChatModel = () => ({});

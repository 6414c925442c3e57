import { type ChatModel, replyWith } from '@pencilled/server/chat/chat-model';

export function createOfflineChatModel(): ChatModel {
  return { replyInChat: async () => replyWith({ kind: 'noAnswer' }) };
}

import type { ChatModel } from '@pencilled/server/chat/chat-model';

export function createOfflineChatModel(): ChatModel {
  return {};
}

export type ChatModel = object;

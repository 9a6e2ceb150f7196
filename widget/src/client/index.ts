export * from '@contact-center/contract/visitor-chat';
export { ChatClient } from './chat-client';
export { ChatError } from './chat-error';
export type { ChatOptions, ChatStorage } from './options';
export type { ChatState, Draft, OutgoingMessage } from './state';

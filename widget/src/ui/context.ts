import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { ChatClient, ChatState } from '../client';
import type { Locale } from '../wording';

export interface Chat extends Locale {
  client: ChatClient;
  state: ChatState;
}

export const ChatContext = createContext<Chat | null>(null);

export const useChat = () => useContext(ChatContext) as Chat;

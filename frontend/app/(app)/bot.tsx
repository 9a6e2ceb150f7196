export { BotScreen as default } from '@/features/bot/BotScreen';

export { ChannelScreen as default } from '@/features/channels/ChannelScreen';

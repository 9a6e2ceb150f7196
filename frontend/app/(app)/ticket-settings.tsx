export { TicketSettingsScreen as default } from '@/features/tickets/settings/TicketSettingsScreen';

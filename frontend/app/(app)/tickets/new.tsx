export { NewTicketScreen as default } from '@/features/tickets/form/NewTicketScreen';

export { LeadScreen as default } from '@/features/leads/LeadScreen';

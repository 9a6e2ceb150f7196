export { LeadStatsScreen as default } from '@/features/leads/LeadStatsScreen';

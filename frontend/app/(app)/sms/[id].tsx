export { BatchScreen as default } from '@/features/sms/history/BatchScreen';

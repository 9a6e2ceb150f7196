export { SmsScreen as default } from '@/features/sms/SmsScreen';

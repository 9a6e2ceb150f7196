export { MonitorScreen as default } from '@/features/monitor/MonitorScreen';

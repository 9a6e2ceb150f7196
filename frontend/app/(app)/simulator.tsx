export { SimulatorScreen as default } from '@/features/channels/simulator/SimulatorScreen';

export { RoutingScreen as default } from '@/features/routing/RoutingScreen';

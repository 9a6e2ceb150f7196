export { LazySignedInLayout as default } from '@/features/navigation/LazySignedInLayout';

export { OrganizationScreen as default } from '@/features/organization/OrganizationScreen';

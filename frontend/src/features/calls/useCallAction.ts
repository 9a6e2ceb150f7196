import type { Customer } from '@contact-center/contract/customers';
import { router } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useRecord } from '@/api/queries';
import type { MenuItem } from '@/components/Menu';
import { useT } from './i18n';

/** Opens the dialer with the number filled in, where the line is chosen and any obstacle is named. */
export function openDialer(number: string, customerId: string | null): void {
  router.navigate({
    pathname: '/calls',
    params: { number, customerId: customerId ?? '', opened: Date.now() },
  });
}

/** Null for a customer with no phone. */
export function useCallAction({ customerId }: { customerId: string }): MenuItem | null {
  const t = useT();
  const phone = useRecord<Customer>(`/customers/${customerId}`).data?.phone;
  return phone
    ? { label: t('call'), icon: Phone, onPress: () => openDialer(phone, customerId) }
    : null;
}

import { hasRole, type Role } from '@contact-center/contract/organization';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bot from 'lucide-react-native/icons/bot';
import Building from 'lucide-react-native/icons/building';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Webhook from 'lucide-react-native/icons/webhook';
import Workflow from 'lucide-react-native/icons/workflow';
import { useMe } from '@/api/session';
import type { IconShape } from '@/components/Icon';
import { useT } from './i18n';

/** A `tab` is in both bars; `top` is in the top bar and under Me; `me` is only under Me. */
type Place = 'tab' | 'top' | 'me';

interface Destination {
  name: Parameters<ReturnType<typeof useT>>[0];
  path: string;
  icon: IconShape;
  place: Place;
  role?: Role;
}

const DESTINATIONS: Destination[] = [
  { name: 'inbox', path: '/inbox', icon: Inbox, place: 'tab' },
  { name: 'calls', path: '/calls', icon: Phone, place: 'tab' },
  { name: 'tickets', path: '/tickets', icon: Ticket, place: 'tab' },
  { name: 'customers', path: '/customers', icon: Users, place: 'tab' },
  { name: 'sms', path: '/sms', icon: MessageSquareText, place: 'top' },
  { name: 'monitor', path: '/monitor', icon: Activity, place: 'top', role: 'supervisor' },
  { name: 'reports', path: '/reports', icon: ChartColumn, place: 'top', role: 'supervisor' },
  { name: 'bot', path: '/bot', icon: Bot, place: 'top', role: 'admin' },
  { name: 'organization', path: '/organization', icon: Building, place: 'top', role: 'admin' },
  { name: 'me', path: '/me', icon: CircleUser, place: 'tab' },
  { name: 'notifications', path: '/notifications', icon: Bell, place: 'me' },
  { name: 'notificationSettings', path: '/notifications/settings', icon: BellRing, place: 'me' },
  { name: 'savedReplies', path: '/saved-replies', icon: MessageSquareQuote, place: 'me' },
  { name: 'routing', path: '/routing', icon: Route, place: 'me', role: 'admin' },
  { name: 'ticketSettings', path: '/ticket-settings', icon: Timer, place: 'me', role: 'admin' },
  { name: 'automation', path: '/automation', icon: Workflow, place: 'me', role: 'admin' },
  { name: 'integrations', path: '/integrations', icon: Webhook, place: 'me', role: 'admin' },
];

/** Those in these places that the user's role may open. */
export function useDestinations(...places: Place[]) {
  const t = useT();
  const { role } = useMe();
  return DESTINATIONS.filter(
    (one) => places.includes(one.place) && hasRole(role, one.role ?? 'agent'),
  ).map((one) => ({ ...one, label: t(one.name) }));
}

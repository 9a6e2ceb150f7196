import { Redirect } from 'expo-router';
import { useSession } from '@/api/session';

export default function Home() {
  return <Redirect href={useSession(({ token }) => token) ? '/inbox' : '/sign-in'} />;
}

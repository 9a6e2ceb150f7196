import { Tabs } from 'expo-router';

// The bars are drawn by the signed-in layout, as the top one also shows over other screens.
export default function TabsLayout() {
  return <Tabs tabBar={() => null} screenOptions={{ headerShown: false }} />;
}

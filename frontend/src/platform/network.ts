import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (connected: boolean) => void): void {
  // Its own probe would call a third party; the app asks our server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

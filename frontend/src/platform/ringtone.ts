import { Vibration } from 'react-native';

/** Gives the function that stops it. */
export function startRingtone(): () => void {
  Vibration.vibrate([0, 800, 1600], true);
  return () => Vibration.cancel();
}

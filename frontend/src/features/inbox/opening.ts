import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterPaint } from '@/platform/after-paint';

/** The conversation that was tapped, until its screen is up. */
export const usePreviewed = create<string | null>(() => null);

export const endPreview = () => usePreviewed.setState(null, true);

/**
 * In a phone's browser the router alone takes half of what feels instant, so the conversation is
 * painted first. The native app needs no such help: its screen starts to slide in at once.
 */
export function previewThen(id: string, navigate: () => void): void {
  if (Platform.OS !== 'web') return navigate();
  if (usePreviewed.getState()) return;
  usePreviewed.setState(id, true);
  afterPaint(navigate);
}

import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Pressable } from 'react-native';
import { showLatestToast } from '@/api/errors';
import { radius, space, useIsWide } from '@/theme';
import { Notice } from './States';

const frame = {
  width: '90%',
  maxWidth: 440,
  borderRadius: radius.control,
  boxShadow: '0 4px 16px rgba(0,0,0,0.15)',
} as const;

/** A notification comes unasked, so it must leave a screen's header and the banners in reach. */
const BELOW_HEADER = { narrow: 104, wide: 128 };

const toast = (tone: 'danger' | 'success' | 'neutral'): ToastConfig[string] =>
  function Message({ text1, isVisible, onPress, hide }) {
    const belowHeader = BELOW_HEADER[useIsWide() ? 'wide' : 'narrow'];
    return isVisible && text1 ? (
      <Pressable
        style={[frame, tone === 'neutral' && { marginTop: belowHeader }]}
        onPress={() => {
          hide();
          onPress();
        }}
      >
        <Notice tone={tone} text={text1} />
      </Pressable>
    ) : null;
  };

const CONFIG = {
  error: toast('danger'),
  success: toast('success'),
  info: toast('neutral'),
};

export function Toasts() {
  useEffect(() => showLatestToast, []);
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.lg} />;
}

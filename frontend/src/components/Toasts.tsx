import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Pressable } from 'react-native';
import { showLatestToast } from '@/api/errors';
import { radius, space } from '@/theme';
import { Notice } from './States';

const frame = {
  width: '90%',
  maxWidth: 440,
  borderRadius: radius.control,
  boxShadow: '0 4px 16px rgba(0,0,0,0.15)',
} as const;

const toast = (tone: 'danger' | 'success' | 'neutral'): ToastConfig[string] =>
  function Message({ text1, isVisible, onPress, hide }) {
    return isVisible && text1 ? (
      <Pressable
        style={frame}
        onPress={() => {
          hide();
          onPress();
        }}
      >
        <Notice tone={tone} text={text1} />
      </Pressable>
    ) : null;
  };

const CONFIG = { error: toast('danger'), success: toast('success'), info: toast('neutral') };

export function Toasts() {
  useEffect(() => showLatestToast, []);
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.lg} />;
}

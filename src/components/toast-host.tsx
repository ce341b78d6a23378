import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { corner, palette, size, space, type Tone } from '@/constants/tokens';

import { Notice } from './notice';

function toastIn(tone: Tone, { text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  return (
    <View style={styles.toast}>
      {isVisible && (
        <View style={styles.lifted}>
          <Notice tone={tone} message={text1} />
        </View>
      )}
    </View>
  );
}

const TOASTS: ToastConfig = {
  success: (toast) => toastIn('good', toast),
  error: (toast) => toastIn('bad', toast),
};

/** Mounted once, at the root. Toasts appear under the top bar, so that Back stays within reach. */
export function ToastHost(): ReactElement {
  return <Toast config={TOASTS} topOffset={useSafeAreaInsets().top + size.target + space.gap} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: size.widestPage, paddingHorizontal: space.gap },
  lifted: { borderRadius: corner.medium, boxShadow: `0 12px 24px 12px ${palette.page}` },
});

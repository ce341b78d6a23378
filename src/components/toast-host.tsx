import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { palette, size, space } from '@/constants/tokens';

import { Notice } from './notice';

/** Good news is brief and takes the top bar's place. An error stays longer, so it leaves Back in sight. */
const TOASTS: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View style={[styles.toast, styles.overBar]}>
        <Notice tone="good" message={text1} />
      </View>
    ),
  error: ({ text1, isVisible }) =>
    isVisible && (
      <View style={[styles.toast, styles.underBar]}>
        <Notice tone="bad" message={text1} />
      </View>
    ),
};

/** Mounted once, at the root. */
export function ToastHost(): ReactElement {
  return <Toast config={TOASTS} topOffset={useSafeAreaInsets().top} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: size.widestPage,
    paddingHorizontal: space.page,
    paddingVertical: space.tight,
    backgroundColor: palette.page,
  },
  overBar: { pointerEvents: 'none' },
  underBar: { marginTop: size.target + space.gap, boxShadow: `0 12px 16px 8px ${palette.page}` },
});

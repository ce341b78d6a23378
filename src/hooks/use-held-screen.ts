import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { rememberAddress } from '@/services/address';

/** While `held`, every way off the screen (button, gesture, Android's or the browser's Back) needs `mayLeave`. */
export function useHeldScreen(held: boolean, mayLeave: () => boolean | Promise<boolean>): void {
  const navigation = useNavigation();
  const restoreAddress = useRef(() => {});
  useEffect(() => {
    if (held) restoreAddress.current = rememberAddress();
  }, [held]);

  usePreventRemove(held, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
    else restoreAddress.current();
  });
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { askToConfirm, type Question, withdrawQuestion } from '@/components/confirm-dialog';

const UNSAVED_TEXT: Question = {
  title: 'Discard changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * While `guarded`, every way off the screen (button, gesture, Android's back key) asks first.
 * Call the returned function just before leaving on purpose, as after a save.
 */
export function useLeaveGuard(guarded: boolean, question: Question = UNSAVED_TEXT): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(guarded, async ({ data }) => {
    if (released.current || (await askToConfirm(question))) navigation.dispatch(data.action);
  });

  // A question about work that has since ended must not stay open.
  useEffect(() => (guarded ? withdrawQuestion : undefined), [guarded]);

  return useCallback(() => {
    released.current = true;
  }, []);
}

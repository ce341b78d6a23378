import { useCallback, useEffect, useRef, useState } from 'react';

import { askToConfirm, type Question, withdrawQuestion } from '@/components/confirm-dialog';

import { useHeldScreen } from './use-held-screen';

const UNSAVED_TEXT: Question = {
  title: 'Discard changes?',
  message: 'What you typed has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

interface RunGuard {
  /** True from when the question opens until the user chooses to stay. Act on the run's end only while false. */
  asking: boolean;
  /** Call it just before leaving on purpose. */
  release: () => void;
}

/** While `running`, leaving the screen asks first. A question that is open when the run ends stays open. */
export function useRunGuard(running: boolean, question: Question): RunGuard {
  const [asking, setAsking] = useState(false);
  const released = useRef(false);
  useHeldScreen(running || asking, async () => {
    if (released.current) return true;
    setAsking(true);
    const leaving = await askToConfirm(question);
    setAsking(leaving);
    return leaving;
  });

  const release = useCallback(() => {
    released.current = true;
  }, []);
  return { asking, release };
}

/**
 * While `guarded`, leaving the screen asks first.
 * Call the returned function just before leaving on purpose, as after a save.
 */
export function useLeaveGuard(guarded: boolean, question: Question = UNSAVED_TEXT): () => void {
  // A question about work that has since ended must not stay open.
  useEffect(() => (guarded ? withdrawQuestion : undefined), [guarded]);
  return useRunGuard(guarded, question).release;
}

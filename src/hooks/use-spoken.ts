import { useEffect, useRef } from 'react';

import { hush, say } from '@/services/feedback/speech';
import { sensors } from '@/services/sensors';
import { useData } from '@/state/store';

/** Lets the tone that came before the words finish. */
const AFTER_TONE_MS = 300;

/**
 * Says the words, if speech is on, once they have stood for `delayMs`. Null says nothing and lets the last
 * words finish, even after the screen has moved on; switching speech off stops them.
 */
export function useSpoken(words: string | null, delayMs = AFTER_TONE_MS): void {
  const speechOn = useData((data) => data.settings.speechOn);
  const hasSpoken = useRef(false);

  useEffect(() => {
    if (!speechOn && hasSpoken.current) void hush();
    if (!speechOn || !words) return;
    const timer = setTimeout(() => {
      if (!sensors.isRealTime()) return;
      hasSpoken.current = true;
      say(words);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [words, delayMs, speechOn]);
}

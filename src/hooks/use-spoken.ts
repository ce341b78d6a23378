import { useEffect, useRef } from 'react';

import { say, useSpeechHeld } from '@/services/feedback/speech';
import { sensors } from '@/services/sensors';
import { useData } from '@/state/store';

import { useDisturbances } from './use-disturbances';

/** Lets the tone that came before the words finish. */
const AFTER_TONE_MS = 300;

/**
 * Says the words once, if speech is on, when they have stood for `delayMs` with no hold being read. Null says
 * nothing and lets the last words finish, even after the screen has moved on.
 */
export function useSpoken(words: string | null, delayMs = AFTER_TONE_MS): void {
  const speechOn = useData((data) => data.settings.speechOn);
  const disturbs = useDisturbances().includes('speech');
  const held = useSpeechHeld();
  const said = useRef<string | null>(null);

  useEffect(() => {
    if (said.current !== words) said.current = null;
    if (!speechOn || disturbs || held || words === said.current || !words) return;
    const timer = setTimeout(() => {
      said.current = words;
      if (sensors.isRealTime()) say(words);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [words, delayMs, speechOn, disturbs, held]);
}

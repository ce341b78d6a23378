import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useState } from 'react';
import { AppState } from 'react-native';

import type { Cue, Session } from '@/lib/capture/view';
import { giveCue, prepareCues } from '@/services/feedback/cues';
import { sensors } from '@/services/sensors';
import { Run, type RunPlan, type RunState } from '@/services/sensors/run';

/**
 * Feeds the sensors to a session for as long as the component is mounted, with the screen awake. The plan is
 * read once: mount the component anew for another run.
 */
export function useRun<S extends Session<View>, View>(
  create: (onCue: (cue: Cue) => void) => S,
  plan: RunPlan<S, View>,
): RunState<View> & Pick<Run<S, View>, 'session' | 'recording'> {
  const [run] = useState(() => new Run(create(giveCue), plan));
  const [state, setState] = useState(() => run.state());

  // The screen may sleep again on the page that tells how the run ended.
  const isRunning = state.interruption === null && !plan.isOver(state.view);
  const tag = useId();
  useEffect(() => {
    if (!isRunning) return;
    // Android rejects both calls while the app has no activity, and then there is no screen to hold.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  }, [isRunning, tag]);

  useEffect(() => {
    prepareCues();
    run.start(sensors, setState);
    const appState = AppState.addEventListener('change', (next) => {
      if (next === 'background') run.interrupt('background');
    });
    return () => {
      appState.remove();
      run.stop();
    };
  }, [run]);

  return { ...state, session: run.session, recording: run.recording };
}

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** One short, light pulse: it has died away before the bracket is lifted. */
export const tap = (): Promise<void> => impactAsync(ImpactFeedbackStyle.Light);

import { speak, stop } from 'expo-speech';

export function hush(): Promise<void> {
  return stop().catch((error) => console.warn('Speech could not be stopped', error));
}

/** Cuts off what is being said: the system would queue it, and a late prompt is a wrong one. */
export function say(words: string): void {
  // Android takes the whole tag for a language's code, so it has no region.
  void hush().then(() => speak(words, { language: 'en' }));
}

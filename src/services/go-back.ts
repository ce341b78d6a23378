import { router } from 'expo-router';

/** Back one screen, or Home when a reload or a link has left nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

import { router } from 'expo-router';

/** A screen opened by a link or notification has no history, and returns to Home instead. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

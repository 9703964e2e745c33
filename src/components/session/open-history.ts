import { router } from 'expo-router';

export function openHistory(): void {
  router.dismissTo('/');
}

import type { Notifications } from '@/services/notifications/notifications';

export interface FakeNotifications extends Notifications {}

export function createFakeNotifications(): FakeNotifications {
  return {};
}

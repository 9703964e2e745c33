import type { Notifications } from '@/services/notifications/notifications';

export interface FakeNotifications extends Notifications {
  permissionRequestCount: number;
  shownTitles: string[];
}

export function createFakeNotifications(): FakeNotifications {
  const fake: FakeNotifications = {
    permissionRequestCount: 0,
    shownTitles: [],
    requestPermission() {
      fake.permissionRequestCount += 1;
    },
    showNotification: (title) => fake.shownTitles.push(title),
  };
  return fake;
}

import type { Notifications } from './notifications';

export const expoNotifications: Notifications = {};

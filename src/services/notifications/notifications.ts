/** Local notifications. They duplicate an in-app banner, so a failure is not reported. */
export interface Notifications {
  /** Shows the system prompt unless the user has already decided. */
  requestPermission: () => void;
  showNotification: (title: string, body: string) => void;
}

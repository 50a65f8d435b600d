export function usePushNotifications(): void {
  return;
}

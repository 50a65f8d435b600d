export function useNotificationUpdates(): void {
  return;
}

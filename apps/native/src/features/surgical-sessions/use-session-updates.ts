export function useSessionUpdates(): void {
  return;
}

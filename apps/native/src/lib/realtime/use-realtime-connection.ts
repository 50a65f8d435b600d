export function useRealtimeConnection(): void {
  return;
}

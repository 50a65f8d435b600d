export function useCaseSync(): void {
  return;
}

import { useTokenRegistration } from "./use-token-registration";

export function usePushNotifications(): void {
  useTokenRegistration();
}

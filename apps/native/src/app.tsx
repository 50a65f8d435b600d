import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "@/app-providers";
import { AppLock } from "@/features/app-lock/app-lock";
import { PushUnregistration } from "@/features/push/push-unregistration";
import { CrashBoundary } from "@/features/startup/crash-boundary";
import { StartupGate } from "@/features/startup/startup-gate";
import { CurrentUserProvider } from "@/lib/auth/current-user-provider";
import { AppNavigation } from "@/navigation/app-navigation";
import type { AppServices } from "@/services/app-services";

preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <StartupGate>
        <PushUnregistration />
        <CrashBoundary>
          <CurrentUserProvider>
            <AppLock>
              <AppNavigation />
            </AppLock>
          </CurrentUserProvider>
        </CrashBoundary>
      </StartupGate>
    </AppProviders>
  );
}

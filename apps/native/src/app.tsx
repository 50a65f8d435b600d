import { preventAutoHideAsync } from "expo-splash-screen";
import { AppProviders } from "@/app-providers";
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
        <CurrentUserProvider>
          <AppNavigation />
        </CurrentUserProvider>
      </StartupGate>
    </AppProviders>
  );
}

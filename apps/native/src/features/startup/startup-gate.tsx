import Feather from "@expo/vector-icons/Feather";
import { PlayfairDisplay_500Medium } from "@expo-google-fonts/playfair-display/500Medium";
import { PlayfairDisplay_500Medium_Italic } from "@expo-google-fonts/playfair-display/500Medium_Italic";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_500Medium } from "@expo-google-fonts/poppins/500Medium";
import { useMutation } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { FontScaleLimit } from "@/components/ui/font-scale";
import { useConnectivityMonitor } from "@/lib/api/connectivity";
import {
  persistSessionChanges,
  resetSecureStorage,
  restoreSession,
} from "@/lib/auth/auth-session";
import { loadEncryptionKey } from "@/lib/storage/encrypted-storage";
import { useThemeStore } from "@/lib/theme/theme-store";
import { useServices } from "@/services/app-services";
import type { SecureStorage } from "@/services/secure-storage";

const FONTS = {
  ...Feather.font,
  PlayfairDisplay_500Medium,
  PlayfairDisplay_500Medium_Italic,
  Poppins_400Regular,
  Poppins_500Medium,
};

async function loadDeviceState(secureStorage: SecureStorage): Promise<void> {
  await Promise.all([loadFonts(FONTS), useThemeStore.persist.rehydrate()]);
  await loadEncryptionKey(secureStorage);
  await restoreSession(secureStorage);
}

/** Keeps the splash screen until the fonts, the theme and the stored sign-in are loaded. It needs no network. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { secureStorage } = useServices();
  const [failureCount, setFailureCount] = useState(0);
  const { mutate: startUp, status } = useMutation({
    mutationFn: loadDeviceState,
    onError: () => setFailureCount((count) => count + 1),
    onSettled: () => hideSplashScreen(),
    meta: { hasInlineError: true },
  });

  const { mutate: resetStorage } = useMutation({
    mutationFn: resetSecureStorage,
    onSettled: () => startUp(secureStorage),
    meta: { hasInlineError: true },
  });

  useConnectivityMonitor();
  useEffect(() => persistSessionChanges(secureStorage), [secureStorage]);
  useEffect(() => startUp(secureStorage), [startUp, secureStorage]);

  if (status === "error") {
    // A reset can lose unsent items, so it is offered only after a retry has failed too.
    const offersReset = failureCount > 1;
    return (
      <View className="flex-1 justify-center p-4">
        <FontScaleLimit>
          <EmptyState
            icon="lock"
            message={
              offersReset
                ? "Sutura still can’t open this phone’s secure storage. Restart the phone, or reset the storage. A reset signs you out, and may lose unsent messages and cases."
                : "Sutura couldn’t open this phone’s secure storage. Nothing has been lost."
            }
            title="Unlock and try again"
            tone="warning"
          >
            <Button label="Try again" onPress={() => startUp(secureStorage)} />
            {offersReset ? (
              <Button
                label="Reset secure storage"
                onPress={() => resetStorage(secureStorage)}
                variant="destructive"
              />
            ) : null}
          </EmptyState>
        </FontScaleLimit>
      </View>
    );
  }
  return status === "success" ? children : null;
}

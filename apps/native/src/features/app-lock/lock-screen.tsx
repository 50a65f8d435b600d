import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { BackHandler, View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { DiscBackdrop } from "@/components/ui/step-screen";
import { endSession } from "@/lib/auth/auth-session";
import { useBackButton } from "@/lib/hooks/use-back-button";
import { useServices } from "@/services/app-services";

export function LockScreen({ onUnlock }: { onUnlock: () => void }) {
  const services = useServices();
  const { mutate: authenticateOwner, isPending } = useMutation({
    async mutationFn() {
      if (await services.biometrics.authenticateOwner("Unlock Sutura")) {
        onUnlock();
      }
    },
  });

  useEffect(() => authenticateOwner(), [authenticateOwner]);
  // Back would otherwise close the screens under the lock.
  useBackButton(BackHandler.exitApp);

  return (
    <Screen backdrop={<DiscBackdrop />}>
      <View className="flex-1 justify-center p-4">
        <EmptyState
          icon="lock"
          message="Use your fingerprint, face or passcode to continue."
          title="Sutura is locked"
        >
          <Button
            isLoading={isPending}
            label="Unlock"
            onPress={authenticateOwner}
          />
          <Button
            label="Sign in with your password"
            onPress={() => endSession(services, { isForced: true })}
            variant="link"
          />
        </EmptyState>
      </View>
    </Screen>
  );
}

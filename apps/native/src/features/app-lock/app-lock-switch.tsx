import { useMutation } from "@tanstack/react-query";
import { Platform } from "react-native";
import { SwitchRow } from "@/components/ui/switch-row";
import { showToast } from "@/components/ui/toast";
import { useServices } from "@/services/app-services";
import { useAppLockStore } from "./app-lock-store";

const DESCRIPTION =
  "Ask for your fingerprint, face or passcode after a minute away.";

export function AppLockSwitch() {
  const { biometrics } = useServices();
  const isEnabled = useAppLockStore((state) => state.isEnabled);
  const change = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (await biometrics.isAvailable()) {
        const prompt = `Turn app lock ${shouldEnable ? "on" : "off"}`;
        if (await biometrics.authenticateOwner(prompt)) {
          useAppLockStore.setState({ isEnabled: shouldEnable });
        }
      } else if (shouldEnable) {
        showToast(
          "Set up a screen lock in your phone’s settings first.",
          "destructive"
        );
      } else {
        // The phone's screen lock was removed, so no authentication could succeed.
        useAppLockStore.setState({ isEnabled: false });
      }
    },
  });

  return (
    <SwitchRow
      description={
        Platform.OS === "android"
          ? `${DESCRIPTION} Also blocks screenshots.`
          : DESCRIPTION
      }
      isOn={isEnabled}
      label="App lock"
      onChange={(shouldEnable) => change.mutate(shouldEnable)}
    />
  );
}

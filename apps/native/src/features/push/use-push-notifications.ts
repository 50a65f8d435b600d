import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "@/services/app-services";
import { useTokenRegistration } from "./use-token-registration";

export function usePushNotifications(): void {
  const navigation = useNavigation();
  const { push } = useServices();

  useTokenRegistration();
  useEffect(
    () =>
      push.addTapListener(({ kind, targetId }) => {
        if (kind === "message") {
          navigation.navigate("ChatThread", { conversationId: targetId });
        } else {
          navigation.navigate("SessionDetail", { sessionId: targetId });
        }
      }),
    [navigation, push]
  );
}

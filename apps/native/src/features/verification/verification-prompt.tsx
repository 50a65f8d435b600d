import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { presentSheet } from "@/components/ui/sheet";
import { invalidateRoutes } from "@/lib/api/query-client";
import { useCurrentUser } from "@/lib/auth/current-user";
import { useIsVerifiedProvider } from "@/navigation/conditions";
import { ProviderFeatures } from "./provider-features";

const PROMPT_TITLE = "For Providers";

const PROMPT_TEXTS = {
  none: {
    message: "Send us your licence, and our staff will check it.",
    actionLabel: "Get verified",
  },
  pending: {
    message:
      "We’re reviewing your licence, and will notify you of the decision.",
    actionLabel: "See your request",
  },
  rejected: {
    message: "We couldn’t accept your last request. You can send a new one.",
    actionLabel: "See why and resubmit",
  },
};

let closePromptSheet: (() => void) | null = null;

function VerificationPrompt() {
  const navigation = useNavigation();
  const { verification } = useCurrentUser();
  // After a revocation, the cached user is verified until its refetch ends.
  const { message, actionLabel } =
    PROMPT_TEXTS[verification === "verified" ? "rejected" : verification];

  function openVerification() {
    closePromptSheet?.();
    navigation.navigate("Verification");
  }

  return (
    <EmptyState
      icon="shield"
      message={message}
      title="Finish verification first"
    >
      <Button label={actionLabel} onPress={openVerification} />
    </EmptyState>
  );
}

/** Opens the prompt as a sheet, unless it is open already. */
export async function showVerificationPrompt(): Promise<void> {
  if (closePromptSheet) {
    return;
  }
  await presentSheet({
    title: PROMPT_TITLE,
    renderContent(close) {
      closePromptSheet = close;
      return <VerificationPrompt />;
    },
  });
  closePromptSheet = null;
}

function VerificationPromptScreen() {
  useEffect(() => {
    closePromptSheet?.();
    // The cached user may predate an approval.
    invalidateRoutes("/me");
  }, []);

  return (
    <ScrollScreen title={PROMPT_TITLE}>
      <View className="pt-4">
        <VerificationPrompt />
      </View>
      <ProviderFeatures />
    </ScrollScreen>
  );
}

/** Shows the prompt in place of a Provider's screen to anyone who is not verified. */
export function VerificationGuard({ children }: { children: ReactNode }) {
  return useIsVerifiedProvider() ? children : <VerificationPromptScreen />;
}

import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { QueryFallback } from "@/components/ui/query-fallback";
import { Screen } from "@/components/ui/screen";
import { CardSkeletons } from "@/components/ui/skeleton";
import { showErrorToast } from "@/components/ui/toast";
import { useServices } from "@/services/app-services";
import { endSession } from "./auth-session";
import { useAuthStore } from "./auth-store";
import { CURRENT_USER_QUERY, CurrentUserContext } from "./current-user";

interface CurrentUserProviderProps {
  children: ReactNode;
}

function SignedInUserProvider({ children }: CurrentUserProviderProps) {
  const services = useServices();
  const refusal = useAuthStore((state) => state.refusal);
  const userQuery = useQuery(CURRENT_USER_QUERY);

  useEffect(() => {
    if (refusal) {
      showErrorToast(refusal);
      endSession(services, { isForced: true });
    }
  }, [refusal, services]);

  if (!userQuery.data) {
    return (
      <Screen>
        <View className="p-4">
          <QueryFallback query={userQuery} skeleton={<CardSkeletons />} />
        </View>
      </Screen>
    );
  }
  return (
    <CurrentUserContext value={userQuery.data}>{children}</CurrentUserContext>
  );
}

/** Remounts its children for each user, so that no component state passes from one user to the next. */
export function CurrentUserProvider({ children }: CurrentUserProviderProps) {
  const userId = useAuthStore((state) => state.session?.userId);
  return userId ? (
    <SignedInUserProvider key={userId}>{children}</SignedInUserProvider>
  ) : (
    children
  );
}

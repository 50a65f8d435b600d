import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { queryClient } from "@/lib/api/query-client";
import { useServices } from "@/services/app-services";

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 justify-center p-4">
      <EmptyState
        icon="alert-circle"
        message="Your drafts and unsent messages are safe on this phone."
        title="Sutura ran into a problem"
        tone="destructive"
      >
        <Button label="Restart" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

/** A cached response may have caused the crash. The user's own record stays, so that a restart works offline. */
function discardCachedResponses(): void {
  queryClient.removeQueries({
    predicate: ({ queryKey: [, path] }) => path !== "/me",
  });
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.reportError(error)}
      onReset={discardCachedResponses}
    >
      {children}
    </ErrorBoundary>
  );
}

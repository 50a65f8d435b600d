import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { modelName } from "expo-device";
import { startSession } from "@/lib/auth/auth-session";
import { useServices } from "@/services/app-services";

type TokenRequest<Values> = (
  body: Values & { deviceName: string }
) => Promise<{ data?: Schemas["TokenPairResponse"] }>;

/** A mutation that sends a form to a route that answers with tokens, and starts the session. */
export function useSignIn<Values>(
  requestTokens: TokenRequest<Values>,
  onError: (error: Error) => void
) {
  const { secureStorage } = useServices();
  return useMutation({
    async mutationFn(values: Values) {
      const tokens = await readData(
        requestTokens({ ...values, deviceName: modelName ?? "" })
      );
      await startSession(secureStorage, tokens);
    },
    onError,
    meta: { hasInlineError: true },
    // The variables hold a password.
    gcTime: 0,
  });
}

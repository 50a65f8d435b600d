import { readData } from "@sutura/api/client";
import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { modelName } from "expo-device";
import { useRef } from "react";
import { isTransientError } from "@/lib/api/transient-error";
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
  // A code works only once, so a retry reuses its tokens when the connection failed after they were issued.
  const tokensByValuesJson = useRef(
    new Map<string, Schemas["TokenPairResponse"]>()
  ).current;

  return useMutation({
    async mutationFn(values: Values) {
      const valuesJson = JSON.stringify(values);
      const tokens =
        tokensByValuesJson.get(valuesJson) ??
        (await readData(
          requestTokens({ ...values, deviceName: modelName ?? "" })
        ));
      tokensByValuesJson.set(valuesJson, tokens);
      await startSession(secureStorage, tokens);
    },
    onError(error) {
      if (!isTransientError(error)) {
        tokensByValuesJson.clear();
      }
      onError(error);
    },
    meta: { hasInlineError: true },
    // The variables hold a password.
    gcTime: 0,
  });
}

import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { apiClient } from "@/lib/api/client";
import { queryClient } from "@/lib/api/query-client";
import { useServices } from "@/services/app-services";
import type { DeviceToken } from "@/services/push-service";
import { getPushPermissionQueryOptions } from "./push-permission";

const TOKEN_QUERY_KEY = ["push", "token"];

async function registerToken(token: DeviceToken): Promise<DeviceToken> {
  await apiClient.PUT("/me/device-token", { body: token });
  return token;
}

/** Both steps are idempotent queries, so a failed one runs again on reconnection and on foreground. */
export function useTokenRegistration(): void {
  const { push } = useServices();
  const { data: permission } = useQuery(getPushPermissionQueryOptions(push));
  const { data: token } = useQuery({
    queryKey: TOKEN_QUERY_KEY,
    queryFn: () => push.getToken(),
    enabled: permission === "granted",
    staleTime: Number.POSITIVE_INFINITY,
  });

  useQuery({
    queryKey: ["push", "registration", token],
    queryFn: token ? () => registerToken(token) : skipToken,
    staleTime: Number.POSITIVE_INFINITY,
  });

  useEffect(
    () =>
      push.addTokenListener((newToken) =>
        queryClient.setQueryData(TOKEN_QUERY_KEY, newToken)
      ),
    [push]
  );
}

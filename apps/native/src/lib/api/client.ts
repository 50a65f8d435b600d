import { createAuthorizer } from "@sutura/api/authorizer";
import { createApiClient, readData } from "@sutura/api/client";
import createQueryHooks from "openapi-react-query";
import { useAuthStore } from "@/lib/auth/auth-store";
import { CLIENT_OPTIONS, publicClient } from "./public-client";

export const authorize = createAuthorizer({
  getSession() {
    const { session } = useAuthStore.getState();
    return session && { id: session.userId, accessToken: session.accessToken };
  },
  async refreshSession() {
    const { session } = useAuthStore.getState();
    if (!session) {
      return;
    }
    const tokens = await readData(
      publicClient.POST("/auth/refresh", {
        body: { refreshToken: session.refreshToken },
      })
    );
    if (useAuthStore.getState().session === session) {
      useAuthStore.setState({ session: { ...session, ...tokens } });
    }
  },
  endSession: (error) => useAuthStore.setState({ refusal: error }),
});

/** For calls inside a function: `await readData(apiClient.GET("/me"))`. */
export const apiClient = createApiClient({ ...CLIENT_OPTIONS, authorize });

/** For components: `api.useQuery("get", "/me")`. Query keys are [method, path, init]. */
export const api = createQueryHooks(apiClient);

import { API_PATH_PREFIX } from "@sutura/api/client";
import { authorize } from "@/lib/api/client";
import { API_ORIGIN } from "@/lib/env";
import { createRealtimeClient } from "./realtime-client";

export const realtime = createRealtimeClient(
  `${API_ORIGIN.replace("http", "ws")}${API_PATH_PREFIX}/ws`,
  authorize
);

import { ApiError } from "@sutura/api/api-error";
import { type ApiClient, readData } from "@sutura/api/client";
import { useState } from "react";
import type { Credentials, LiveSessionOptions } from "./types";

interface JoinFlowOptions
  extends Pick<LiveSessionOptions, "localMedia" | "onStop"> {
  apiClient: ApiClient;
  sessionId: string;
}

export interface JoinFlow {
  error: unknown;
  isJoining: boolean;
  joinSession: () => Promise<void>;
  /** Null while the pre-join check shows. */
  sessionOptions: LiveSessionOptions | null;
}

/** Leads from the pre-join check to the call, and back when the API refuses or the first connection fails. */
export function useJoinFlow({
  apiClient,
  sessionId,
  localMedia,
  onStop,
}: JoinFlowOptions): JoinFlow {
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const [isJoining, setIsJoining] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function requestCredentials() {
    return readData(
      apiClient.POST("/sessions/{session_id}/join", {
        params: { path: { session_id: sessionId } },
      })
    );
  }

  async function joinSession() {
    setError(null);
    setIsJoining(true);
    await requestCredentials().then(setCredentials, setError);
    setIsJoining(false);
  }

  function onConnectFailure() {
    setCredentials(null);
    setError(
      new ApiError(
        "media_server_unavailable",
        "the connection to the media server failed"
      )
    );
  }

  return {
    error,
    isJoining,
    joinSession,
    sessionOptions: credentials && {
      credentials,
      localMedia,
      requestCredentials,
      onConnectFailure,
      onStop,
    },
  };
}

import type { Schemas } from "@sutura/api/types";
import { useMutation } from "@tanstack/react-query";
import { useRouter } from "@tanstack/react-router";
import { signIn } from "@/lib/auth/auth-session";

export type Credentials = Schemas["LoginRequest"];

export function useSignIn(
  onError: (error: Error, credentials: Credentials) => void
) {
  const router = useRouter();
  return useMutation({
    mutationFn: (credentials: Credentials) =>
      signIn({ ...credentials, deviceName: "Web browser" }),
    // The sign-in route redirects once there is a session.
    onSuccess: () => router.invalidate(),
    onError,
    meta: { hasInlineError: true },
    // The variables hold a password.
    gcTime: 0,
  });
}

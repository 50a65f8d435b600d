import { z } from "zod";

const TRAILING_SLASH_PATTERN = /\/$/;

export const API_ORIGIN = z
  .url(
    "EXPO_PUBLIC_API_URL must be the server's address, such as https://sutura.example.org"
  )
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(TRAILING_SLASH_PATTERN, "");

export const SENTRY_DSN = z
  .url("EXPO_PUBLIC_SENTRY_DSN must be a Sentry DSN, or unset")
  .optional()
  .parse(process.env.EXPO_PUBLIC_SENTRY_DSN || undefined);

export function requireSecureOrigin(origin: string): void {
  if (!origin.startsWith("https://")) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address in a release build, got ${origin}`
    );
  }
}

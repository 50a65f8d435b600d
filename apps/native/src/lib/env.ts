import { z } from "zod";

const TRAILING_SLASH_PATTERN = /\/$/;

export const API_ORIGIN = z
  .url(
    "EXPO_PUBLIC_API_URL must be the server's address, such as https://sutura.example.org"
  )
  .parse(process.env.EXPO_PUBLIC_API_URL)
  .replace(TRAILING_SLASH_PATTERN, "");

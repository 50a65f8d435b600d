import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { z } from "zod";
import { countCharacters } from "./text";

const PASSWORD_LIMITS = FIELD_LIMITS.RegistrationRequest.password;
const CODE_PATTERN = /^\d{6}$/;

export const PASSWORD_HINT = `Use at least ${PASSWORD_LIMITS.minLength} characters.`;

export const emailSchema = z
  .string()
  .trim()
  .regex(
    z.regexes.unicodeEmail,
    "Enter an email address, like name@hospital.org."
  );

export const currentPasswordSchema = z.string().min(1, "Enter your password.");

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => countCharacters(password) >= PASSWORD_LIMITS.minLength,
    PASSWORD_HINT
  )
  .refine(
    (password) => countCharacters(password) <= PASSWORD_LIMITS.maxLength,
    `Use up to ${PASSWORD_LIMITS.maxLength} characters.`
  );

export const codeSchema = z
  .string()
  .trim()
  .regex(CODE_PATTERN, "Enter the 6 digits from the email.");

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

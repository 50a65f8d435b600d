import { PASSWORD_HINT } from "@sutura/domain/credentials";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { IconButton } from "@/components/ui/icon-button";
import { type FormFieldProps, FormTextField } from "@/components/ui/text-field";

interface CredentialFieldProps<Values extends FieldValues>
  extends FormFieldProps<Values> {
  onSubmitEditing: () => void;
}

export function EmailField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>
) {
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      enterKeyHint="next"
      inputMode="email"
      label="Email"
      placeholder="name@hospital.org"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(
  props: CredentialFieldProps<Values>
) {
  return (
    <FormTextField
      autoComplete="one-time-code"
      enterKeyHint="done"
      inputMode="numeric"
      label="6-digit code"
      style={{ fontSize: 24, letterSpacing: 10, textAlign: "center" }}
      {...props}
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues>
  extends CredentialFieldProps<Values> {
  isNew?: boolean;
  label?: string;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  label = "Password",
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      enterKeyHint="done"
      hint={isNew ? PASSWORD_HINT : undefined}
      label={label}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off" : "eye"}
          label={isVisible ? "Hide characters" : "Show characters"}
          onPress={() => setIsVisible(!isVisible)}
          variant="plain"
        />
      }
      {...fieldProps}
    />
  );
}

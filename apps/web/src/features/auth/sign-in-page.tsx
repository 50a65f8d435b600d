import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@sutura/api/api-error";
import { signInSchema } from "@sutura/domain/credentials";
import { ERROR_MESSAGES } from "@sutura/domain/error-messages";
import { Link } from "@tanstack/react-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { Notice } from "@/components/ui/notice";
import { PageHeader } from "@/components/ui/page-header";
import { IDLE_TIMEOUT_MINUTES, useAuthStore } from "@/lib/auth/auth-session";
import { showFormError } from "@/lib/forms/show-form-error";
import { PublicLayout } from "./public-layout";
import { StaffCodeForm } from "./staff-code-form";
import { type Credentials, useSignIn } from "./use-sign-in";

const SIGN_OUT_MESSAGES = {
  idle: `You were away for ${IDLE_TIMEOUT_MINUTES} minutes, so we signed you out.`,
  expired: ERROR_MESSAGES.invalid_token,
  suspended: ERROR_MESSAGES.account_suspended,
};

interface CredentialsFormProps {
  onCodeRequired: (credentials: Credentials) => void;
}

function CredentialsForm({ onCodeRequired }: CredentialsFormProps) {
  const signOutReason = useAuthStore((state) => state.signOutReason);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const signIn = useSignIn((error, credentials) =>
    hasErrorCode(error, "code_required")
      ? onCodeRequired(credentials)
      : showFormError(form, error, {
          invalid_credentials: "password",
          account_suspended: "email",
        })
  );

  return (
    <form
      className="contents"
      noValidate
      onSubmit={form.handleSubmit((values) => signIn.mutate(values))}
    >
      <PageHeader overline="Sign in" title="Welcome back" />
      {signOutReason && signOutReason !== "requested" ? (
        <Notice role="status">{SIGN_OUT_MESSAGES[signOutReason]}</Notice>
      ) : null}
      <TextField
        autoComplete="username"
        autoFocus
        control={form.control}
        inputMode="email"
        label="Email"
        name="email"
      />
      <TextField
        autoComplete="current-password"
        control={form.control}
        label="Password"
        name="password"
        type="password"
      />
      <Button isLoading={signIn.isPending} type="submit">
        Sign in
      </Button>
      <p className="text-caption text-muted-foreground">
        Create an account or reset your password in the Sutura phone app. Staff,
        contact your administrator.
      </p>
      <Link
        className="self-start rounded-md text-accent-text text-caption hover:underline"
        to="/delete-account"
      >
        Delete your account
      </Link>
    </form>
  );
}

export function SignInPage() {
  const [staffCredentials, setStaffCredentials] = useState<Credentials>();
  return (
    <PublicLayout>
      {staffCredentials ? (
        <StaffCodeForm
          credentials={staffCredentials}
          onBack={() => setStaffCredentials(undefined)}
        />
      ) : (
        <CredentialsForm onCodeRequired={setStaffCredentials} />
      )}
    </PublicLayout>
  );
}

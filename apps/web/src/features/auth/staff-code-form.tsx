import { zodResolver } from "@hookform/resolvers/zod";
import { hasErrorCode } from "@sutura/api/api-error";
import { codeSchema } from "@sutura/domain/credentials";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/field";
import { PageHeader } from "@/components/ui/page-header";
import { showErrorToast, showToast } from "@/components/ui/toast";
import { showFormError } from "@/lib/forms/show-form-error";
import { type Credentials, useSignIn } from "./use-sign-in";

interface StaffCodeFormProps {
  credentials: Credentials;
  onBack: () => void;
}

export function StaffCodeForm({ credentials, onBack }: StaffCodeFormProps) {
  const form = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    defaultValues: { code: "" },
  });
  const signIn = useSignIn((error) =>
    showFormError(form, error, { invalid_code: "code", code_expired: "code" })
  );
  // A sign-in without a code makes the server mail a new one.
  const resendCode = useSignIn((error) =>
    hasErrorCode(error, "code_required")
      ? showToast("We sent a new code.")
      : showErrorToast(error)
  );

  return (
    <form
      className="contents"
      noValidate
      onSubmit={form.handleSubmit(({ code }) =>
        signIn.mutate({ ...credentials, code })
      )}
    >
      <PageHeader overline="Staff sign-in" title="Check your email" />
      <p className="wrap-anywhere text-muted-foreground">
        We sent a 6-digit code to {credentials.email}.
      </p>
      <TextField
        autoComplete="one-time-code"
        autoFocus
        control={form.control}
        inputMode="numeric"
        label="6-digit code"
        name="code"
      />
      <Button isLoading={signIn.isPending} type="submit">
        Confirm
      </Button>
      <div className="-mx-4.5 -mt-2 flex justify-between">
        <Button onClick={onBack} variant="link">
          Use another account
        </Button>
        <Button
          isLoading={resendCode.isPending}
          onClick={() => resendCode.mutate(credentials)}
          variant="link"
        >
          Send a new code
        </Button>
      </div>
    </form>
  );
}

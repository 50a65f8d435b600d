import { zodResolver } from "@hookform/resolvers/zod";
import { codeSchema } from "@sutura/domain/credentials";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { CodeField } from "./credential-fields";
import {
  clearPendingRegistration,
  usePendingRegistration,
} from "./pending-registration";
import { ResendCodeButton } from "./resend-code-button";
import { useSignIn } from "./use-sign-in";

const codeFormSchema = z.object({ code: codeSchema });

export function RegistrationCodeScreen() {
  const registration = usePendingRegistration();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: "" },
  });
  const signIn = useSignIn<z.infer<typeof codeFormSchema>>(
    (values) =>
      publicClient.POST("/auth/register/confirm", {
        body: { ...registration, ...values },
      }),
    (error) =>
      showFormError(form, error, { invalid_code: "code", code_expired: "code" })
  );
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));
  useEffect(() => clearPendingRegistration, []);

  return (
    <StepScreen
      description={`We’ve sent an email to ${registration.email}. Its code works for 10 minutes.`}
      footer={
        <Button
          isLoading={signIn.isPending}
          label="Confirm"
          onPress={submitForm}
        />
      }
      overline="Create account"
      title="Check your email"
    >
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton
        sendCode={() =>
          publicClient.POST("/auth/register", { body: registration })
        }
      />
    </StepScreen>
  );
}

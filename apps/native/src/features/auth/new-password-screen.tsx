import { zodResolver } from "@hookform/resolvers/zod";
import type { StaticScreenProps } from "@react-navigation/native";
import { codeSchema, newPasswordSchema } from "@sutura/domain/credentials";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { CodeField, PasswordField } from "./credential-fields";
import { ResendCodeButton } from "./resend-code-button";
import { useSignIn } from "./use-sign-in";

const newPasswordFormSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema,
});

export function NewPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>) {
  const { email } = route.params;
  const form = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { code: "", password: "" },
  });
  const signIn = useSignIn<z.infer<typeof newPasswordFormSchema>>(
    (values) =>
      publicClient.POST("/auth/password-reset/confirm", {
        body: { email, ...values },
      }),
    (error) =>
      showFormError(form, error, { invalid_code: "code", code_expired: "code" })
  );
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  return (
    <StepScreen
      description={`We’ve sent an email to ${email}. Saving a new password signs out your other devices.`}
      footer={
        <Button
          isLoading={signIn.isPending}
          label="Save and sign in"
          onPress={submitForm}
        />
      }
      overline="Reset password"
      title="Choose a new password"
    >
      <CodeField
        control={form.control}
        name="code"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <ResendCodeButton
        sendCode={() =>
          publicClient.POST("/auth/password-reset", { body: { email } })
        }
      />
      <PasswordField
        control={form.control}
        isNew
        label="New password"
        name="password"
        onSubmitEditing={submitForm}
      />
    </StepScreen>
  );
}

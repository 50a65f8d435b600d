import { zodResolver } from "@hookform/resolvers/zod";
import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { emailSchema } from "@sutura/domain/credentials";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { EmailField } from "./credential-fields";

const resetSchema = z.object({ email: emailSchema });

export function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: route.params,
  });
  const reset = useMutation({
    mutationFn: (body: Schemas["PasswordResetRequest"]) =>
      publicClient.POST("/auth/password-reset", { body }),
    onSuccess: (_response, body) => navigation.navigate("NewPassword", body),
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
  });
  const submitForm = form.handleSubmit((values) => reset.mutate(values));

  return (
    <StepScreen
      description="We’ll email you a code to choose a new one."
      footer={
        <Button
          isLoading={reset.isPending}
          label="Send code"
          onPress={submitForm}
        />
      }
      overline="Reset password"
      title="Forgot your password?"
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={submitForm}
      />
    </StepScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { Schemas } from "@sutura/api/types";
import { emailSchema, newPasswordSchema } from "@sutura/domain/credentials";
import { useMutation } from "@tanstack/react-query";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Checkbox } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { StepScreen } from "@/components/ui/step-screen";
import { LegalLinks } from "@/features/legal/legal-links";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { EmailField, PasswordField } from "./credential-fields";
import { usePendingRegistration } from "./pending-registration";

const registrationSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  acceptsTerms: z
    .boolean()
    .pipe(z.literal(true, "Accept the terms to continue.")),
});

export function RegisterScreen() {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { email: "", password: "", acceptsTerms: false },
  });
  const registration = useMutation({
    mutationFn: (body: Schemas["RegistrationRequest"]) =>
      publicClient.POST("/auth/register", { body }),
    onSuccess(_response, body) {
      usePendingRegistration.setState(body);
      navigation.navigate("RegistrationCode");
    },
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
    gcTime: 0,
  });
  const submitForm = form.handleSubmit((values) => registration.mutate(values));

  return (
    <StepScreen
      footer={
        <Button
          isLoading={registration.isPending}
          label="Continue"
          onPress={submitForm}
          trailingIcon="arrow-right"
        />
      }
      overline="Create account"
      title="Join the team"
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        isNew
        name="password"
        onSubmitEditing={submitForm}
      />
      <Controller
        control={form.control}
        name="acceptsTerms"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message}>
            <Checkbox
              isChecked={field.value}
              label="I accept the Terms of use and have read the Privacy notice."
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <LegalLinks />
    </StepScreen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { hasErrorCode } from "@sutura/api/api-error";
import { signInSchema } from "@sutura/domain/credentials";
import { useForm } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/components/ui/button";
import { StepScreen } from "@/components/ui/step-screen";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { EmailField, PasswordField } from "./credential-fields";
import { useSignIn } from "./use-sign-in";

export function SignInScreen() {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const signIn = useSignIn<z.infer<typeof signInSchema>>(
    (body) => publicClient.POST("/auth/login", { body }),
    showSignInError
  );
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  function showSignInError(error: Error) {
    if (hasErrorCode(error, "code_required")) {
      form.setError("email", {
        message: "Staff accounts sign in to the console on the web.",
      });
    } else {
      showFormError(form, error, {
        invalid_credentials: "password",
        account_suspended: "email",
      });
    }
  }

  return (
    <StepScreen
      footer={
        <Button
          isLoading={signIn.isPending}
          label="Sign in"
          onPress={submitForm}
        />
      }
      overline="Sign in"
      title="Welcome back"
    >
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
      <Button
        className="self-end"
        isCompact
        label="Forgot password?"
        onPress={() =>
          navigation.navigate("ResetPassword", {
            email: form.getValues("email"),
          })
        }
        variant="link"
      />
    </StepScreen>
  );
}

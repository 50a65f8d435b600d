import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import {
  currentPasswordSchema,
  newPasswordSchema,
} from "@sutura/domain/credentials";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Notice, OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { showToast } from "@/components/ui/toast";
import { PasswordField } from "@/features/auth/credential-fields";
import { api } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { invalidateRoutes } from "@/lib/api/query-client";
import { showFormError } from "@/lib/forms/show-form-error";

const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: "", newPassword: "" },
  });
  const change = api.useMutation("put", "/me/password", {
    onSuccess() {
      invalidateRoutes("/me/auth-sessions");
      showToast("Password changed.");
    },
    onError: (error) =>
      showFormError(form, error, { incorrect_password: "currentPassword" }),
    meta: { hasInlineError: true },
    gcTime: 0,
  });
  const submitForm = form.handleSubmit((body) =>
    change.mutate({ body }, { onSuccess: () => navigation.goBack() })
  );

  return (
    <ScrollScreen
      footer={
        <Button
          isDisabled={!isOnline}
          isLoading={change.isPending}
          label="Save"
          onPress={submitForm}
        />
      }
      title="Change password"
    >
      <OfflineNotice consequence="Reconnect to save." />
      <Notice icon="log-out" message="Your other devices will be signed out." />
      <PasswordField
        control={form.control}
        label="Current password"
        name="currentPassword"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <PasswordField
        control={form.control}
        isNew
        label="New password"
        name="newPassword"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}

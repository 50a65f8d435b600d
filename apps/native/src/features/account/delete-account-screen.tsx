import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError, hasErrorCode } from "@sutura/api/api-error";
import type { Schemas } from "@sutura/api/types";
import {
  DELETION_CONFIRMATION,
  DELETION_CONSEQUENCES,
} from "@sutura/domain/account-deletion";
import { signInSchema } from "@sutura/domain/credentials";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { confirmAction } from "@/components/ui/dialog";
import { Icon } from "@/components/ui/icon";
import { OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { PasswordField } from "@/features/auth/credential-fields";
import { useIsOnline } from "@/lib/api/connectivity";
import { publicClient } from "@/lib/api/public-client";
import { endSession } from "@/lib/auth/auth-session";
import { useCurrentUser } from "@/lib/auth/current-user";
import { showFormError } from "@/lib/forms/show-form-error";
import { deleteEncryptedItems } from "@/lib/storage/encrypted-storage";
import { useServices } from "@/services/app-services";
import { DataExportRow } from "./data-export-row";

/** The email address is the signed-in user's and has no field, so only the password can be wrong. */
function convertCredentialsError(error: Error): Error {
  return hasErrorCode(error, "invalid_credentials")
    ? new ApiError("incorrect_password", error.message)
    : error;
}

export function DeleteAccountScreen() {
  const services = useServices();
  const { id: userId, email } = useCurrentUser();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email, password: "" },
  });
  const deletion = useMutation({
    mutationFn: (body: Schemas["CredentialsRequest"]) =>
      publicClient.POST("/account/deletion", { body }),
    async onSuccess() {
      await endSession(services, { isForced: false });
      // The closing socket can force a sign-out first, which keeps unsent items.
      await deleteEncryptedItems(userId);
      services.files.deleteDirectory(userId);
      showToast("Your account is closed. We’ll erase your data in 7 days.");
    },
    onError: (error) =>
      showFormError(form, convertCredentialsError(error), {
        incorrect_password: "password",
      }),
    meta: { hasInlineError: true },
    gcTime: 0,
  });
  const submitForm = form.handleSubmit(async (credentials) => {
    if (await confirmAction({ ...DELETION_CONFIRMATION, icon: "trash-2" })) {
      deletion.mutate(credentials);
    }
  });

  return (
    <ScrollScreen
      footer={
        <Button
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          label="Delete my account"
          onPress={submitForm}
          variant="destructive"
        />
      }
      title="Delete account"
    >
      <OfflineNotice consequence="Reconnect to continue." />
      <Card className="gap-3 p-4">
        <Text variant="section">This can’t be undone</Text>
        {DELETION_CONSEQUENCES.map((consequence) => (
          <View className="flex-row gap-3" key={consequence}>
            <Icon color="destructive" name="minus-circle" />
            <Text className="flex-1">{consequence}</Text>
          </View>
        ))}
      </Card>
      <Card className="px-4 py-1">
        <DataExportRow />
      </Card>
      <PasswordField
        control={form.control}
        name="password"
        onSubmitEditing={submitForm}
      />
    </ScrollScreen>
  );
}

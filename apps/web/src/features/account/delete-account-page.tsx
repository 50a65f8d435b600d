import { zodResolver } from "@hookform/resolvers/zod";
import type { Schemas } from "@sutura/api/types";
import {
  DELETION_CONFIRMATION,
  DELETION_CONSEQUENCES,
} from "@sutura/domain/account-deletion";
import { signInSchema } from "@sutura/domain/credentials";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/confirm";
import { DialogHost } from "@/components/ui/dialog-host";
import { TextField } from "@/components/ui/field";
import { PageHeader } from "@/components/ui/page-header";
import { PublicLayout } from "@/features/auth/public-layout";
import { publicClient } from "@/lib/api/public-client";
import { showFormError } from "@/lib/forms/show-form-error";

function DeletionForm({ onDeleted }: { onDeleted: () => void }) {
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });
  const deletion = useMutation({
    mutationFn: (body: Schemas["CredentialsRequest"]) =>
      publicClient.POST("/account/deletion", { body }),
    onSuccess: onDeleted,
    onError: (error) =>
      showFormError(form, error, { invalid_credentials: "password" }),
    meta: { hasInlineError: true },
    gcTime: 0,
  });
  const submitForm = form.handleSubmit(async (credentials) => {
    if (await confirmAction(DELETION_CONFIRMATION)) {
      deletion.mutate(credentials);
    }
  });

  return (
    <form className="contents" noValidate onSubmit={submitForm}>
      <PageHeader overline="Your data" title="Delete your account" />
      <ul className="list-disc space-y-1 pl-5 text-muted-foreground">
        {DELETION_CONSEQUENCES.map((consequence) => (
          <li key={consequence}>{consequence}</li>
        ))}
      </ul>
      <TextField
        autoComplete="username"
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
      <Button
        isLoading={deletion.isPending}
        type="submit"
        variant="destructive"
      >
        Delete my account
      </Button>
      <p className="text-caption text-muted-foreground">
        To download your data first, or to reset your password, use the Sutura
        phone app.
      </p>
    </form>
  );
}

export function DeleteAccountPage() {
  const [isDeleted, setIsDeleted] = useState(false);
  return (
    <PublicLayout>
      {isDeleted ? (
        <>
          <PageHeader overline="Your data" title="Your account is closed" />
          <p className="text-muted-foreground" role="status">
            We’ll erase your data in 7 days. Thank you for having been part of
            Sutura.
          </p>
        </>
      ) : (
        <DeletionForm onDeleted={() => setIsDeleted(true)} />
      )}
      <DialogHost />
    </PublicLayout>
  );
}

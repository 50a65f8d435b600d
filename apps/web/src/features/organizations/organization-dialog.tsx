import { zodResolver } from "@hookform/resolvers/zod";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { ORGANIZATION_TYPE_LABELS } from "@sutura/domain/community";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { Dialog, DialogFooter } from "@/components/ui/dialog";
import { presentDialog } from "@/components/ui/dialog-host";
import { SelectField, TextareaField, TextField } from "@/components/ui/field";
import { buildOptions } from "@/components/ui/input";
import { showToast } from "@/components/ui/toast";
import { apiClient } from "@/lib/api/client";
import { invalidateRoutes } from "@/lib/api/query-client";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/lib/forms/use-discard-guard";
import { LogoField } from "./logo-field";
import { useLogo } from "./use-logo";

type Organization = Schemas["OrganizationResponse"];

const LIMITS = FIELD_LIMITS.OrganizationCreateRequest;
const TYPE_OPTIONS = buildOptions(ORGANIZATION_TYPE_LABELS);
const NEW_ORGANIZATION = {
  name: "",
  type: "hospital",
  description: "",
  logoUrl: null,
} as const;

const organizationSchema = z.object({
  name: buildTextSchema(LIMITS.name, "Enter the organization’s name."),
  type: z.enum(TYPE_OPTIONS.map((option) => option.value)),
  description: buildTextSchema(LIMITS.description),
});

interface OrganizationDialogProps {
  onClose: () => void;
  organization?: Organization;
}

function OrganizationDialog({
  organization,
  onClose,
}: OrganizationDialogProps) {
  const { name, type, description, logoUrl } = organization ?? NEW_ORGANIZATION;
  const form = useForm({
    resolver: zodResolver(organizationSchema),
    defaultValues: { name, type, description },
  });
  const logo = useLogo(logoUrl);
  const requestClose = useDiscardGuard(
    form.formState.isDirty || logo.key !== undefined,
    onClose
  );
  const save = useMutation({
    mutationFn: (body: Schemas["OrganizationCreateRequest"]) =>
      organization
        ? apiClient.PATCH("/staff/organizations/{organization_id}", {
            params: { path: { organization_id: organization.id } },
            body,
          })
        : apiClient.POST("/staff/organizations", { body }),
    onSuccess() {
      invalidateRoutes("/staff/organizations");
      showToast("Organization saved.");
      onClose();
    },
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
  });

  return (
    <Dialog
      onClose={requestClose}
      title={organization ? "Edit organization" : "New organization"}
    >
      <form
        className="flex flex-col gap-4"
        noValidate
        onSubmit={form.handleSubmit((values) =>
          save.mutate({ ...values, logoKey: logo.key })
        )}
      >
        <TextField
          autoComplete="off"
          control={form.control}
          label="Name"
          name="name"
        />
        <SelectField
          control={form.control}
          label="Type"
          name="type"
          options={TYPE_OPTIONS}
        />
        <TextareaField
          control={form.control}
          label="Description (optional)"
          maxLength={LIMITS.description.maxLength}
          name="description"
        />
        <LogoField logo={logo} />
        <DialogFooter>
          <Button onClick={requestClose} variant="secondary">
            Cancel
          </Button>
          <Button
            disabled={logo.isUploading}
            isLoading={save.isPending}
            type="submit"
          >
            Save
          </Button>
        </DialogFooter>
      </form>
    </Dialog>
  );
}

/** Edits the organization, or creates one when it is omitted. */
export function openOrganizationDialog(organization?: Organization): void {
  presentDialog((close) => (
    <OrganizationDialog onClose={close} organization={organization} />
  ));
}

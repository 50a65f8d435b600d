import { zodResolver } from "@hookform/resolvers/zod";
import type { NavigationAction } from "@react-navigation/native";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { FormTextField } from "@/components/ui/text-field";
import { useIsOnline } from "@/lib/api/connectivity";
import { showFormError } from "@/lib/forms/show-form-error";
import { useDiscardGuard } from "@/navigation/use-discard-guard";
import { cacheSavedGroup, type Group } from "./group-queries";
import { VisibilityField } from "./visibility-field";

const LIMITS = FIELD_LIMITS.GroupCreateRequest;

const groupSchema = z.object({
  name: buildTextSchema(
    LIMITS.name,
    `Use at least ${LIMITS.name.minLength} characters.`
  ),
  description: buildTextSchema(LIMITS.description),
  visibility: z.enum(["public", "private"]),
});

type GroupValues = z.infer<typeof groupSchema>;

interface GroupFormProps {
  defaultValues: GroupValues;
  /** Where a save leads. The default is back. */
  getExitAction?: (group: Group) => NavigationAction;
  saveGroup: (values: GroupValues) => Promise<Group>;
  submitLabel: string;
  title: string;
}

function confirmPublication(): Promise<boolean> {
  return confirmAction({
    icon: "globe",
    title: "Make this group public?",
    message:
      "Everyone on Sutura will see its members and future posts, and people who asked to join will become members. This works only while the group has no posts.",
    confirmLabel: "Make public",
    isDestructive: true,
  });
}

export function GroupForm({
  title,
  submitLabel,
  defaultValues,
  saveGroup,
  getExitAction,
}: GroupFormProps) {
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(groupSchema), defaultValues });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useMutation({
    mutationFn: saveGroup,
    onSuccess: cacheSavedGroup,
    onError: (error) => showFormError(form, error),
    meta: { hasInlineError: true },
  });

  async function submitForm(values: GroupValues) {
    const becomesPublic =
      defaultValues.visibility === "private" && values.visibility === "public";
    if (becomesPublic && !(await confirmPublication())) {
      return;
    }
    save.mutate(values, {
      onSuccess: (group) => leaveScreen(getExitAction?.(group)),
    });
  }

  return (
    <ScrollScreen
      footer={
        <Button
          isDisabled={!isOnline}
          isLoading={save.isPending}
          label={submitLabel}
          onPress={form.handleSubmit(submitForm)}
        />
      }
      title={title}
    >
      <OfflineNotice consequence="Reconnect to save." />
      <FormTextField
        autoCapitalize="words"
        characterLimit={LIMITS.name.maxLength}
        control={form.control}
        enterKeyHint="next"
        label="Name"
        name="name"
        onSubmitEditing={() => form.setFocus("description")}
      />
      <FormTextField
        characterLimit={LIMITS.description.maxLength}
        control={form.control}
        hint="The name and description are always public."
        label="Description (optional)"
        multiline
        name="description"
        placeholder="Who it’s for, and what you’ll discuss"
      />
      <Controller
        control={form.control}
        name="visibility"
        render={({ field }) => (
          <VisibilityField onChange={field.onChange} value={field.value} />
        )}
      />
    </ScrollScreen>
  );
}

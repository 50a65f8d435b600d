import { zodResolver } from "@hookform/resolvers/zod";
import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import type { Schemas } from "@sutura/api/types";
import { REPORT_REASON_LABELS } from "@sutura/domain/reports";
import { buildTextSchema } from "@sutura/domain/text";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ErrorNotice, Notice, OfflineNotice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { FormTextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import { submitCheckedTexts } from "@/features/patient-identifiers/submit-checked-texts";
import { apiClient } from "@/lib/api/client";
import { useIsOnline } from "@/lib/api/connectivity";
import { type ReportReason, ReportReasonList } from "./report-reason-list";

const NOTE_LIMITS = FIELD_LIMITS.ReportCreateRequest.note;
const REPORT_SCHEMA = z.object({ note: buildTextSchema(NOTE_LIMITS) });

export type ReportTarget = Pick<
  Schemas["ReportCreateRequest"],
  "targetType" | "targetId"
>;

interface ReportValues extends ReportTarget {
  note: string;
  reason: ReportReason;
}

interface ReportFormProps {
  onSent: () => void;
  target: ReportTarget;
}

export function ReportForm({ target, onSent }: ReportFormProps) {
  const isOnline = useIsOnline();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const form = useForm({
    resolver: zodResolver(REPORT_SCHEMA),
    defaultValues: { note: "" },
  });
  const submission = useMutation({
    mutationFn: ({ note, ...fields }: ReportValues) =>
      submitCheckedTexts({
        texts: { note },
        submitVerb: "send",
        submit: (checkedTexts) =>
          apiClient.POST("/reports", { body: { ...fields, ...checkedTexts } }),
      }),
    meta: { hasInlineError: true },
    onSuccess(response) {
      if (response) {
        showToast("Report sent. Thank you for telling us.");
        onSent();
      }
    },
  });

  if (!reason) {
    return <ReportReasonList onSelect={setReason} />;
  }
  return (
    <>
      <ListRow
        action={
          <Button
            accessibilityLabel="Change reason"
            isCompact
            label="Change"
            onPress={() => setReason(null)}
            variant="soft"
          />
        }
        title={<Text variant="bodyStrong">{REPORT_REASON_LABELS[reason]}</Text>}
      />
      <FormTextField
        characterLimit={NOTE_LIMITS.maxLength}
        control={form.control}
        hint="Don’t repeat any patient details here."
        label="Note for the reviewer (optional)"
        multiline
        name="note"
      />
      {target.targetType === "message" ? (
        <Notice
          icon="lock"
          message="Reviewers will see this message only, not the rest of the chat."
        />
      ) : null}
      <OfflineNotice consequence="Reconnect to report." />
      <ErrorNotice error={isOnline ? submission.error : null} />
      <Button
        isDisabled={!isOnline}
        isLoading={submission.isPending}
        label="Send report"
        onPress={form.handleSubmit(({ note }) =>
          submission.mutate({ ...target, reason, note })
        )}
      />
    </>
  );
}

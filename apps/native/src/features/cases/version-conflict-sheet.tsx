import {
  CASE_FIELD_LABELS,
  type CaseLog,
  formatCaseValues,
  listChangedFields,
} from "@sutura/domain/cases";
import { formatCount } from "@sutura/domain/text";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { ListHeading } from "@/components/ui/list-heading";
import { presentSheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { type CaseDraft, createEditDraft } from "./case-draft";
import { LabelledValue } from "./labelled-value";
import type { ConflictChoice } from "./send-case";

function countFiles(draft: CaseDraft): number {
  return draft.keptMedia.length + draft.attachments.length;
}

interface VersionCardProps {
  draft: CaseDraft;
  keepLabel: string;
  onKeep: () => void;
  otherDraft: CaseDraft;
  title: string;
}

function VersionCard({
  title,
  draft,
  otherDraft,
  keepLabel,
  onKeep,
}: VersionCardProps) {
  const texts = formatCaseValues(draft.values);
  return (
    <View className="gap-2 rounded-card bg-muted p-4">
      <ListHeading>{title}</ListHeading>
      {listChangedFields(draft.values, otherDraft.values).map((field) => (
        <LabelledValue
          key={field}
          label={CASE_FIELD_LABELS[field]}
          value={texts[field] || "Empty"}
        />
      ))}
      {countFiles(draft) === countFiles(otherDraft) ? null : (
        <LabelledValue
          label="Attachments"
          value={formatCount(countFiles(draft), "file")}
        />
      )}
      <Button isCompact label={keepLabel} onPress={onKeep} />
    </View>
  );
}

export function chooseCaseVersion(
  draft: CaseDraft,
  serverCase: CaseLog
): Promise<ConflictChoice> {
  const serverDraft = createEditDraft(serverCase);
  return presentSheet<ConflictChoice>({
    title: "Which version is right?",
    icon: <IconTile icon="copy" tone="warning" />,
    renderContent: (close) => (
      <>
        <Text color="muted-foreground">
          This case was also changed on another device. The version you keep
          replaces the other.
        </Text>
        <VersionCard
          draft={draft}
          keepLabel="Keep this phone’s version"
          onKeep={() => close("local")}
          otherDraft={serverDraft}
          title="On this phone"
        />
        <VersionCard
          draft={serverDraft}
          keepLabel="Keep the other version"
          onKeep={() => close("server")}
          otherDraft={draft}
          title="From the other device"
        />
      </>
    ),
  });
}

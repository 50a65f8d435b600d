import { useNavigation } from "@react-navigation/native";
import { ERROR_MESSAGES } from "@sutura/domain/error-messages";
import { Tag } from "@/components/ui/tag";
import { Text } from "@/components/ui/text";
import { CaseCard } from "./case-card";
import { type QueuedCase, useSendingCaseId } from "./case-outbox";

const REFUSAL_MESSAGES = {
  ...ERROR_MESSAGES,
  not_found: "This case was deleted on another device.",
};

export function QueuedCaseCard({ queuedCase }: { queuedCase: QueuedCase }) {
  const navigation = useNavigation();
  const { id, values, refusalCode } = queuedCase;
  const isSending = useSendingCaseId() === id;

  return (
    <CaseCard
      fields={values}
      isDisabled={isSending}
      onPress={() => navigation.navigate("EditCase", { caseId: id })}
    >
      {refusalCode ? (
        <>
          <Tag
            icon="alert-circle"
            label="Needs your attention"
            tone="destructive"
          />
          <Text className="w-full" color="destructive" variant="caption">
            {REFUSAL_MESSAGES[refusalCode]}
          </Text>
        </>
      ) : (
        <Tag
          icon={isSending ? "upload-cloud" : "clock"}
          label={isSending ? "Syncing" : "Waiting to sync"}
          tone="warning"
        />
      )}
    </CaseCard>
  );
}

import { FIELD_LIMITS } from "@sutura/api/limits.gen";
import { ERROR_MESSAGES } from "@sutura/domain/error-messages";
import { IDENTIFIER_REMINDER } from "@sutura/domain/patient-identifiers";
import { ScrollView, View } from "react-native";
import { LARGE_FONT_SCALE } from "@/components/ui/font-scale";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MessageBar } from "@/components/ui/message-bar";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { useDraft } from "@/features/drafts/use-draft";
import { AttachmentList } from "@/features/media/attachment-list";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { usePushPermissionPrompt } from "@/features/push/use-push-permission-prompt";
import { useBottomClearance } from "@/navigation/use-bottom-clearance";
import { getChatDraftKey, moveDraftToOutbox } from "./chat-draft";
import type { ConversationProps } from "./conversation-identity";
import { isOutboxFull } from "./outbox";

const MAX_ATTACHMENT_COUNT = 4;

interface ChatComposerProps extends ConversationProps {
  onSent: () => void;
}

export function ChatComposer({ conversation, onSent }: ChatComposerProps) {
  const paddingBottom = useBottomClearance();
  const promptForPush = usePushPermissionPrompt();
  const {
    draft,
    setText,
    addAttachments,
    removeAttachment,
    replaceAttachment,
  } = useDraft(getChatDraftKey(conversation.id));
  const { chooseAttachments, isPreparing } = useAttachmentPicker();
  const hasAttachments = draft.attachments.length > 0;
  const maxImageCount = MAX_ATTACHMENT_COUNT - draft.attachments.length;

  async function attachFiles() {
    addAttachments(
      await chooseAttachments({
        title: "Attach",
        allowsPdf: true,
        maxImageCount,
      })
    );
  }

  function sendDraft() {
    if (isOutboxFull()) {
      showToast(
        "Too many messages are waiting. Send this one once they’ve gone.",
        "destructive"
      );
      return;
    }
    moveDraftToOutbox(conversation.id);
    onSent();
    promptForPush("messages");
  }

  if (conversation.kind === "direct" && !conversation.peer) {
    return (
      <View className="px-4 pt-2" style={{ paddingBottom }}>
        <Notice
          icon="slash"
          message={ERROR_MESSAGES.user_unavailable}
          tone="muted"
        />
      </View>
    );
  }
  return (
    <>
      {hasAttachments ? (
        <ScrollView
          className="max-h-52 grow-0"
          contentContainerClassName="px-4 py-2"
          keyboardShouldPersistTaps="handled"
        >
          <AttachmentList
            attachments={draft.attachments}
            onRemove={removeAttachment}
            onReplace={replaceAttachment}
            progressByPath={{}}
          />
        </ScrollView>
      ) : null}
      <View className="flex-row items-center justify-center gap-1 px-4 pt-1">
        <Icon
          color="muted-foreground"
          name={isPreparing ? "loader" : "shield"}
          size={12}
        />
        <Text
          className="shrink"
          color="muted-foreground"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          variant="micro"
        >
          {isPreparing ? "Preparing…" : IDENTIFIER_REMINDER}
        </Text>
      </View>
      <MessageBar
        characterLimit={FIELD_LIMITS.MessageSendEvent.text.maxLength}
        isSendDisabled={isPreparing || !(hasAttachments || draft.text.trim())}
        label="Message"
        leading={
          <IconButton
            icon="plus"
            isDisabled={isPreparing || maxImageCount <= 0}
            label="Attach"
            onPress={attachFiles}
          />
        }
        onChange={setText}
        onSend={sendDraft}
        text={draft.text}
      />
    </>
  );
}

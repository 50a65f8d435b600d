import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { confirmAction } from "@/components/ui/dialog";
import { IconButton } from "@/components/ui/icon-button";
import { ErrorNotice, OfflineNotice } from "@/components/ui/notice";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { TextField } from "@/components/ui/text-field";
import { showToast } from "@/components/ui/toast";
import type { Draft } from "@/features/drafts/use-draft";
import { AttachmentList } from "@/features/media/attachment-list";
import { useAttachmentPicker } from "@/features/media/use-attachment-picker";
import { IdentifierReminder } from "@/features/patient-identifiers/identifier-reminder";
import { POST_TEXT_LIMITS, postTextSchema } from "@/features/posts/post-text";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { AttachButtons } from "./attach-buttons";
import { ClinicalField } from "./clinical-field";
import { TargetField } from "./target-field";
import { choosePostTarget } from "./target-picker";
import { type ComposerParams, usePostDraft } from "./use-post-draft";
import { usePublishPost } from "./use-publish-post";

const MISSING_CONSENT_MESSAGE = "Confirm the patient’s consent to post this.";

export function ComposerScreen({ route }: StaticScreenProps<ComposerParams>) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isVerified } = useCurrentUser();
  const {
    draft,
    settings,
    updateSettings,
    setText,
    addAttachments,
    removeAttachment,
    replaceAttachment,
    discardDraft,
    discardSentDraft,
  } = usePostDraft(route.params);
  const { publication, progressByPath } = usePublishPost(finishPost);
  const picker = useAttachmentPicker();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const textError = postTextSchema.safeParse(draft.text).error?.issues[0]
    ?.message;
  const lacksConsent = settings.isClinical && !settings.hasPatientConsent;
  const hasContent = draft.text !== "" || draft.attachments.length > 0;

  async function changeTarget() {
    const newTarget = !publication.isPending && (await choosePostTarget());
    if (newTarget) {
      updateSettings({ target: newTarget });
      publication.reset();
    }
  }

  function submitPost() {
    setWasSubmitted(true);
    if (lacksConsent) {
      // The checkbox cannot take focus, and may be scrolled out of view.
      showToast(MISSING_CONSENT_MESSAGE, "destructive");
    } else if (!textError) {
      publication.mutate({ ...draft, ...settings });
    }
  }

  function finishPost(sentDraft: Draft) {
    discardSentDraft(sentDraft);
    showToast("Posted.");
    // A slow upload can finish after the user has left the screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      icon: "trash-2",
      title: "Discard this draft?",
      message: "Its text and attachments will be deleted.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) {
      discardDraft();
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      action={
        hasContent && !publication.isPending ? (
          <IconButton
            icon="trash-2"
            label="Discard draft"
            onPress={confirmDiscard}
          />
        ) : null
      }
      footer={
        <>
          {isOnline ? (
            <ErrorNotice error={publication.error} />
          ) : (
            <OfflineNotice consequence="Your draft is saved. Reconnect to post." />
          )}
          <Button
            isDisabled={!isOnline || picker.isPreparing}
            isLoading={publication.isPending}
            label={publication.isError ? "Retry" : "Post"}
            onPress={submitPost}
          />
        </>
      }
      title="New post"
    >
      <TargetField
        isClinical={settings.isClinical}
        onPress={changeTarget}
        target={settings.target}
      />
      <IdentifierReminder />
      <TextField
        autoFocus
        characterLimit={POST_TEXT_LIMITS.maxLength}
        className="min-h-40"
        error={wasSubmitted ? textError : undefined}
        hint={hasContent ? "Draft saved on this phone." : undefined}
        label="Your post"
        multiline
        onChangeText={setText}
        placeholder="Ask a question, or share what you’ve learned"
        readOnly={publication.isPending}
        value={draft.text}
      />
      <AttachmentList
        attachments={draft.attachments}
        onRemove={removeAttachment}
        onReplace={replaceAttachment}
        progressByPath={progressByPath}
      />
      <AttachButtons
        attachments={draft.attachments}
        isDisabled={publication.isPending}
        onAttach={addAttachments}
        picker={picker}
      />
      {/* A draft stays clinical when its author loses verification. */}
      {isVerified || settings.isClinical ? (
        <ClinicalField
          consentError={
            wasSubmitted && lacksConsent ? MISSING_CONSENT_MESSAGE : undefined
          }
          isDisabled={publication.isPending}
          onChange={updateSettings}
          settings={settings}
        />
      ) : null}
    </ScrollScreen>
  );
}

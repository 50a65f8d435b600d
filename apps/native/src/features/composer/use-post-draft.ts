import { useState } from "react";
import {
  getDraft,
  type PostSettings,
  type PostTarget,
  updateDraft,
  useDraft,
} from "@/features/drafts/use-draft";

/** Names the group or organization from whose screen the Composer was opened. */
export type ComposerParams =
  | { groupId?: string; organizationId?: string }
  | undefined;

function getInitialTarget({
  groupId,
  organizationId,
}: ComposerParams = {}): PostTarget {
  if (groupId) {
    return { targetType: "group", targetId: groupId };
  }
  return organizationId
    ? { targetType: "organization", targetId: organizationId }
    : { targetType: "profile" };
}

/**
 * The feed and each group and organization have a draft of their own, and a draft is saved with its
 * settings. So a clinical post, or one for a private group, reaches another audience only by the user's choice.
 */
export function usePostDraft(params: ComposerParams) {
  const initialTarget = getInitialTarget(params);
  const draftKey =
    initialTarget.targetType === "profile"
      ? "post"
      : `post:${initialTarget.targetId}`;
  // An empty draft is not saved, so this state holds the settings while there is no content.
  const [settings, setSettings] = useState<PostSettings>(() => {
    const {
      target = initialTarget,
      isClinical = false,
      hasPatientConsent = false,
    } = getDraft(draftKey);
    return { target, isClinical, hasPatientConsent };
  });

  function updateSettings(change: Partial<PostSettings>) {
    setSettings((previousSettings) => ({ ...previousSettings, ...change }));
    updateDraft(draftKey, change);
  }

  return { ...useDraft(draftKey, settings), settings, updateSettings };
}

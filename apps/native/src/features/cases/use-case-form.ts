import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation, useRoute } from "@react-navigation/native";
import { buildCaseFormSchema, listChangedFields } from "@sutura/domain/cases";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import type { Attachment } from "@/features/media/attachment";
import { useAuthStore } from "@/lib/auth/auth-store";
import { createUserStore } from "@/lib/storage/user-stores";
import { useServices } from "@/services/app-services";
import type { CaseDraft } from "./case-draft";
import { deleteUnqueuedFiles, pauseQueuedCase } from "./case-outbox";

// The content of each open editor, for when Android kills the app while the camera is open.
const useEditorDrafts = createUserStore<Record<string, CaseDraft | undefined>>({
  name: "case-drafts",
  initialState: {},
  countUnsentItems: (drafts) => Object.values(drafts).filter(Boolean).length,
});

function listFileIds({ keptMedia, attachments }: CaseDraft): string[] {
  return [
    ...keptMedia.map(({ key }) => key),
    ...attachments.map(({ path }) => path),
  ];
}

interface CaseFormOptions {
  /** A draft that an interrupted editor stored under this key replaces initialDraft. */
  draftKey: string;
  initialDraft: CaseDraft;
  today: string;
}

export function useCaseForm({
  draftKey,
  initialDraft,
  today,
}: CaseFormOptions) {
  const { files } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  // A refetch must not move the version that the edit is based on.
  const [baseDraft] = useState(initialDraft);
  const storedDraft = useEditorDrafts((drafts) => drafts[draftKey]);
  const [isRestored] = useState(storedDraft !== undefined);
  const draft = storedDraft ?? baseDraft;
  const form = useForm({
    resolver: zodResolver(buildCaseFormSchema(today)),
    defaultValues: draft.values,
  });

  function updateDraft(change: Partial<CaseDraft>) {
    useEditorDrafts.setState((drafts) => ({
      [draftKey]: { ...baseDraft, ...drafts[draftKey], ...change },
    }));
  }

  function removeAttachment(attachment: Attachment) {
    updateDraft({
      attachments: draft.attachments.filter((item) => item !== attachment),
    });
    deleteUnqueuedFiles(files, [attachment]);
  }

  function replaceAttachment(attachment: Attachment, replacement: Attachment) {
    updateDraft({
      attachments: draft.attachments.map((item) =>
        item === attachment ? replacement : item
      ),
    });
    deleteUnqueuedFiles(files, [attachment]);
  }

  const storeValues = useEffectEvent(() =>
    updateDraft({ values: form.getValues() })
  );
  const deleteDraft = useEffectEvent(() => {
    // A crash or a revoked verification unmounts the editor without removing its route, and a forced sign-out
    // removes it without the user. The draft outlives all three.
    const hasRoute = navigation
      .getState()
      ?.routes.some(({ key }) => key === routeKey);
    if (!hasRoute && useAuthStore.getState().session) {
      useEditorDrafts.setState({ [draftKey]: undefined });
      deleteUnqueuedFiles(files, [
        ...baseDraft.attachments,
        ...draft.attachments,
      ]);
    }
  });

  useEffect(() => form.watch(() => storeValues()).unsubscribe, [form]);
  useEffect(() => () => deleteDraft(), []);
  useEffect(() => pauseQueuedCase(draft.id), [draft.id]);

  const hasChanges =
    listChangedFields(draft.values, baseDraft.values).length > 0 ||
    listFileIds(draft).join() !== listFileIds(baseDraft).join();

  return {
    form,
    draft,
    updateDraft,
    removeAttachment,
    replaceAttachment,
    hasChanges,
    isRestored,
  };
}

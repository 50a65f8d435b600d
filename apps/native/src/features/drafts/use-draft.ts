import { randomUUID } from "expo-crypto";
import { useEffect, useRef } from "react";
import { type Attachment, deleteAttachment } from "@/features/media/attachment";
import type { Ticket } from "@/features/support/ticket-queries";
import { createUserStore } from "@/lib/storage/user-stores";
import { useServices } from "@/services/app-services";

export type PostTarget =
  | { targetType: "profile" }
  | { targetType: "group" | "organization"; targetId: string };

export interface PostSettings {
  hasPatientConsent: boolean;
  isClinical: boolean;
  target: PostTarget;
}

/** The choices that accompany the content of a post or a ticket. */
interface DraftSettings extends Partial<PostSettings> {
  ticketType?: Ticket["type"];
}

export interface Draft extends DraftSettings {
  attachments: Attachment[];
  /** Changes with the content, so that a retry is deduplicated and an edited draft is not. */
  clientId: string;
  text: string;
}

const EMPTY_DRAFT: Draft = { clientId: "", text: "", attachments: [] };

const useDraftStore = createUserStore<Record<string, Draft | undefined>>({
  name: "drafts",
  initialState: {},
  countUnsentItems: (drafts) => Object.values(drafts).filter(Boolean).length,
});

export function getDraft(draftKey: string): Draft {
  return useDraftStore.getState()[draftKey] ?? EMPTY_DRAFT;
}

export function updateDraft(
  draftKey: string,
  change: Partial<Omit<Draft, "clientId">>
): void {
  useDraftStore.setState((drafts) => {
    const draft = {
      ...EMPTY_DRAFT,
      ...drafts[draftKey],
      ...change,
      clientId: randomUUID(),
    };
    return {
      [draftKey]:
        draft.text || draft.attachments.length > 0 ? draft : undefined,
    };
  });
}

/** Text and files that are saved with settings on each change, so that they outlive the screen and the process. */
export function useDraft(draftKey: string, settings: DraftSettings = {}) {
  const { files } = useServices();
  const draft = useDraftStore((drafts) => drafts[draftKey]) ?? EMPTY_DRAFT;
  // The audience can change while a picked photo is being prepared.
  const settingsRef = useRef(settings);
  useEffect(() => {
    settingsRef.current = settings;
  });

  function discardDraft() {
    updateDraft(draftKey, EMPTY_DRAFT);
    for (const attachment of draft.attachments) {
      deleteAttachment(files, attachment);
    }
  }

  return {
    draft,
    setText: (text: string) => updateDraft(draftKey, { ...settings, text }),
    addAttachments: (attachments: Attachment[]) =>
      updateDraft(draftKey, {
        ...settingsRef.current,
        attachments: [...getDraft(draftKey).attachments, ...attachments],
      }),
    replaceAttachment(attachment: Attachment, replacement: Attachment) {
      updateDraft(draftKey, {
        attachments: draft.attachments.map((item) =>
          item.path === attachment.path ? replacement : item
        ),
      });
      deleteAttachment(files, attachment);
    },
    removeAttachment(attachment: Attachment) {
      updateDraft(draftKey, {
        attachments: draft.attachments.filter(
          ({ path }) => path !== attachment.path
        ),
      });
      deleteAttachment(files, attachment);
    },
    discardDraft,
    /** Keeps a draft that changed while the request ran, in this screen or in one that was opened later. */
    discardSentDraft({ clientId }: Draft) {
      if (getDraft(draftKey).clientId === clientId) {
        discardDraft();
      }
    },
  };
}

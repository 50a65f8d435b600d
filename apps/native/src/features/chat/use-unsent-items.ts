import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "@/services/app-services";
import {
  isStored,
  type OutboxItem,
  selectConversationItems,
  useOutboxStore,
} from "./outbox";
import { discardOutboxItem, reviewIdentifiers } from "./outbox-actions";
import type { Message } from "./thread";

/** Returns the conversation's part of the outbox, and shows the warning for an item that may identify a patient. */
export function useUnsentItems(
  conversationId: string,
  messages: Message[]
): OutboxItem[] {
  const { files } = useServices();
  const isFocused = useIsFocused();
  const items = useOutboxStore(
    useShallow((outbox) => selectConversationItems(outbox, conversationId))
  );
  const flaggedItem = items.find(
    ({ failure }) => failure?.code === "patient_identifier_detected"
  );
  // All of its acknowledgements were lost, and the sender does not try a failed item again.
  const storedFailedItem = items.find(
    (item) => item.failure && isStored(item, messages)
  );

  useEffect(() => {
    if (flaggedItem && isFocused) {
      reviewIdentifiers(flaggedItem);
    }
  }, [flaggedItem, isFocused]);

  useEffect(() => {
    if (storedFailedItem) {
      discardOutboxItem(files, storedFailedItem);
    }
  }, [files, storedFailedItem]);

  return useMemo(
    () => items.filter((item) => !isStored(item, messages)),
    [items, messages]
  );
}

import { useEffect, useId } from "react";
import type { Attachment } from "../attachment";

type ReplacementHandler = (replacement: Attachment) => void;

const handlersById = new Map<string, ReplacementHandler>();

/** Returns an id that stands for handler in a route's params, which cannot hold a function. */
export function useReplacementHandler(handler: ReplacementHandler): string {
  const handlerId = useId();
  useEffect(() => {
    handlersById.set(handlerId, handler);
    return () => {
      handlersById.delete(handlerId);
    };
  }, [handlerId, handler]);
  return handlerId;
}

export function getReplacementHandler(
  handlerId: string
): ReplacementHandler | undefined {
  return handlersById.get(handlerId);
}

import { useEffect, useEffectEvent } from "react";
import { realtime } from "./realtime";
import type { EventOfType, RealtimeEventType } from "./realtime-client";

/** Calls the latest handleEvent for each event of this type while the component is mounted. */
export function useRealtimeEvent<Type extends RealtimeEventType>(
  type: Type,
  handleEvent: (event: EventOfType<Type>) => unknown
): void {
  const onEvent = useEffectEvent(handleEvent);
  useEffect(
    () => realtime.addListener(type, (event) => onEvent(event)),
    [type]
  );
}

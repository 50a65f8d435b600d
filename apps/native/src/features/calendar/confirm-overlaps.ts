import {
  formatTimeRange,
  getEndTime,
  type TimeSpan,
} from "@sutura/domain/surgical-sessions";
import { confirmAction } from "@/components/ui/dialog";
import { fetchCalendarPage } from "./calendar-queries";

/** Warns when span overlaps another entry of the user's calendar. Resolves with whether to save. */
export async function confirmOverlaps(
  span: TimeSpan & { id?: string },
  timeZone: string
): Promise<boolean> {
  const { items } = await fetchCalendarPage({
    endsAfter: new Date(span.startAt).toISOString(),
    startsBefore: getEndTime(span).toISOString(),
  });
  const descriptions = items
    .filter(
      (entry) =>
        entry.id !== span.id &&
        (entry.kind === "event" || entry.status !== "ended")
    )
    .map((entry) => `“${entry.title}”\n${formatTimeRange(entry, timeZone)}`);

  return (
    descriptions.length === 0 ||
    confirmAction({
      icon: "alert-triangle",
      title: "This time overlaps",
      message: ["Your calendar already has:", ...descriptions].join("\n\n"),
      confirmLabel: "Save anyway",
      cancelLabel: "Go back",
    })
  );
}

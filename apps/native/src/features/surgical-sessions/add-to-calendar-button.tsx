import { API_PATH_PREFIX } from "@sutura/api/client";
import { getEndTime } from "@sutura/domain/surgical-sessions";
import {
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";
import { Button } from "@/components/ui/button";
import { showErrorToast } from "@/components/ui/toast";
import { explainDeniedPermission } from "@/features/media/explain-denied-permission";
import { useOpenFile } from "@/features/media/use-open-file";
import type { SurgicalSession } from "./session-queries";

// From this version the event form needs no permission, unless it is opened through expo-calendar's newer API.
const PERMISSIONLESS_IOS_VERSION = 17;

async function openIosEventForm(session: SurgicalSession): Promise<void> {
  const needsPermission =
    Number.parseInt(String(Platform.Version), 10) < PERMISSIONLESS_IOS_VERSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) {
    await explainDeniedPermission({
      icon: "calendar",
      title: "Allow the calendar",
      message: "Sutura needs your calendar to add this session to it.",
    });
    return;
  }
  await createEventInCalendarAsync({
    title: session.title,
    notes: session.procedure,
    startDate: new Date(session.startAt),
    endDate: getEndTime(session),
    url: `sutura://sessions/${session.id}`,
  });
}

export function AddToCalendarButton({ session }: { session: SurgicalSession }) {
  const openFile = useOpenFile();

  function addToCalendar() {
    // The iOS share sheet does not offer Calendar for an .ics file.
    if (Platform.OS === "ios") {
      openIosEventForm(session).catch(showErrorToast);
    } else {
      openFile.mutate({
        url: `${API_PATH_PREFIX}/sessions/${session.id}/calendar-file`,
        fileName: "sutura-session.ics",
        mime: "text/calendar",
      });
    }
  }

  return (
    <Button
      icon="download"
      isCompact
      isLoading={openFile.isPending}
      label="Add to phone calendar"
      onPress={addToCalendar}
      variant="link"
    />
  );
}

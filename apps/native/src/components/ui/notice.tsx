import { getErrorMessage } from "@sutura/domain/error-messages";
import { TONES, type Tone } from "@sutura/theme/tones";
import { useIsOnline } from "@/lib/api/connectivity";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { Button } from "./button";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { ToneView } from "./tone-view";

interface NoticeProps {
  action?: { label: string; onPress: () => void };
  icon: IconName;
  message: string;
  tone?: Tone;
}

export function Notice({
  icon,
  message,
  tone = "primary",
  action,
}: NoticeProps) {
  const isAlert = tone === "warning" || tone === "destructive";
  return (
    <ToneView
      className="flex-row items-center gap-2.5 rounded-tile px-3.5 py-2.5"
      role={isAlert ? "alert" : undefined}
      tone={tone}
    >
      <Icon color={TONES[tone].content} name={icon} size={18} />
      <Text className="flex-1" color={TONES[tone].content} variant="caption">
        {message}
      </Text>
      {action ? (
        <Button
          className="-my-2.5 -mr-3.5 -ml-2"
          isCompact
          variant="plain"
          {...action}
        />
      ) : null}
    </ToneView>
  );
}

/** Shows a failed request in the user's words, and nothing when error is null. */
export function ErrorNotice({ error }: { error: unknown }) {
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);

  return message ? (
    <Notice icon="alert-circle" message={message} tone="destructive" />
  ) : null;
}

/** Shows only while offline. consequence says what that means on this screen. */
export function OfflineNotice({
  consequence = "Showing what’s saved.",
}: {
  consequence?: string;
}) {
  return useIsOnline() ? null : (
    <Notice
      icon="wifi-off"
      message={`You’re offline. ${consequence}`}
      tone="warning"
    />
  );
}

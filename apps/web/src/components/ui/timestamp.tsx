import { formatDate, formatDateTime } from "@sutura/domain/time";
import { useCurrentUser } from "@/lib/auth/current-user";

interface TimestampProps {
  isDateOnly?: boolean;
  time: string;
}

/** Shows time in the profile's time zone. */
export function Timestamp({ time, isDateOnly }: TimestampProps) {
  const { timezone } = useCurrentUser();
  return (
    <time dateTime={time} title={time}>
      {isDateOnly ? formatDate(time, timezone) : formatDateTime(time, timezone)}
    </time>
  );
}

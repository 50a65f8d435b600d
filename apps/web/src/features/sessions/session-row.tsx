import type { Schemas } from "@sutura/api/types";
import {
  formatJoinOpening,
  formatTimeRange,
  getJoinState,
  getSessionTag,
} from "@sutura/domain/surgical-sessions";
import { FORMER_MEMBER_NAME, formatCount } from "@sutura/domain/text";
import { formatCalendarDate, getWallClock } from "@sutura/domain/time";
import { Link } from "@tanstack/react-router";
import { Video } from "lucide-react";
import { Button } from "@/components/ui/button";
import { Tag } from "@/components/ui/tag";
import { useIsOnline } from "@/lib/api/connectivity";
import { useCurrentUser } from "@/lib/auth/current-user";
import { ReplyButtons } from "./reply-buttons";

const OVERRUN_TAG = { label: "Running over", tone: "destructive" } as const;

/** The server lists an ended session only while the user can rejoin its call. */
function isOverrunning({ status }: Schemas["SessionSummary"]): boolean {
  return status === "ended";
}

interface SessionRowProps {
  now: Date;
  session: Schemas["SessionSummary"];
}

function SessionAction({ session, now }: SessionRowProps) {
  const { timezone } = useCurrentUser();
  const isOnline = useIsOnline();

  if (getJoinState(session, now) !== "early") {
    const label = isOverrunning(session) ? "Rejoin" : "Join";
    return (
      <Button asChild disabled={!isOnline} icon={Video}>
        <Link
          aria-label={`${label} ${session.title}`}
          params={{ sessionId: session.id }}
          to="/sessions/$sessionId/live"
        >
          {label}
        </Link>
      </Button>
    );
  }
  if (session.ownResponse === "pending") {
    return <ReplyButtons session={session} />;
  }
  return (
    <p className="text-caption text-muted-foreground">
      {formatJoinOpening(session, timezone, now)}
    </p>
  );
}

export function SessionRow({ session, now }: SessionRowProps) {
  const { id: currentUserId, timezone } = useCurrentUser();
  const { date } = getWallClock(session.startAt, timezone);
  const tag = isOverrunning(session)
    ? OVERRUN_TAG
    : getSessionTag(session, now);
  const hostName =
    session.hostId === currentUserId
      ? "you"
      : (session.host?.displayName ?? FORMER_MEMBER_NAME);

  return (
    <li className="flex flex-wrap items-center gap-x-4 gap-y-2 py-4">
      <div
        aria-hidden
        className="flex size-16 flex-col items-center justify-center rounded-tile bg-primary-soft text-primary"
      >
        <span className="font-medium font-serif text-section">
          {formatCalendarDate(date, "d")}
        </span>
        <span className="text-xs">{formatCalendarDate(date, "MMM")}</span>
      </div>
      <div className="min-w-0 flex-1 basis-72">
        <div className="flex items-center gap-2">
          <h2 className="truncate font-medium text-base">{session.title}</h2>
          <Tag tone={tag.tone}>{tag.label}</Tag>
        </div>
        <p className="truncate text-caption">{session.procedure}</p>
        <p className="text-caption text-muted-foreground">
          {formatTimeRange(session, timezone)} · Hosted by <bdi>{hostName}</bdi>{" "}
          <span className="whitespace-nowrap">
            · {formatCount(session.participantCount, "person", "people")}
          </span>
        </p>
      </div>
      <SessionAction now={now} session={session} />
    </li>
  );
}

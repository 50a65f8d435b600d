import { getStrokeColor } from "@sutura/live-session/drawing/appearance";
import { describeParticipant } from "@sutura/live-session/labels";
import type { LiveSession } from "@sutura/live-session/types";
import { Users } from "lucide-react";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { Dialog } from "@/components/ui/dialog";
import { UserRow } from "@/components/ui/user-name";

export function ParticipantsButton({
  liveSession,
}: {
  liveSession: LiveSession;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const participants = [
    liveSession.localParticipant,
    ...liveSession.remoteParticipants,
  ];

  return (
    <>
      <Button
        aria-label={`Participants: ${participants.length}`}
        icon={Users}
        onClick={() => setIsOpen(true)}
        variant="secondary"
      >
        {participants.length}
      </Button>
      {isOpen ? (
        <Dialog
          className="max-w-sm"
          onClose={() => setIsOpen(false)}
          placement="side"
          title="In this call"
        >
          <ul className="flex flex-col gap-3">
            {participants.map((participant) => (
              <li
                className="flex items-center justify-between gap-3"
                key={participant.id}
              >
                <UserRow
                  caption={describeParticipant(participant)}
                  user={participant}
                />
                <span
                  className="h-1 w-5 shrink-0 rounded-full"
                  style={{ background: getStrokeColor(participant) }}
                  title="Drawing colour"
                />
              </li>
            ))}
          </ul>
        </Dialog>
      ) : null}
    </>
  );
}

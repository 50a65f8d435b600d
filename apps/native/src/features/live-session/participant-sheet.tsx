import { getStrokeColor } from "@sutura/live-session/drawing/appearance";
import { describeParticipant } from "@sutura/live-session/labels";
import type { Participant } from "@sutura/live-session/types";
import { useEffect } from "react";
import { View } from "react-native";
import { create } from "zustand";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { presentSheet } from "@/components/ui/sheet";
import { UserName } from "@/components/ui/user-name";

// A sheet renders outside the call's component tree, so it follows the call through this store.
const useParticipantStore = create<{ participants: Participant[] }>(() => ({
  participants: [],
}));

function ParticipantList({ onCallEnd }: { onCallEnd: () => void }) {
  const participants = useParticipantStore((state) => state.participants);
  const hasCallEnded = participants.length === 0;

  useEffect(() => {
    if (hasCallEnded) {
      onCallEnd();
    }
  }, [hasCallEnded, onCallEnd]);

  return (
    <View>
      {participants.map((participant) => (
        <ListRow
          key={participant.id}
          leading={<Avatar user={participant} />}
          subtitle={describeParticipant(participant)}
          title={<UserName user={participant} />}
          trailing={
            <>
              <View
                className="h-6 w-6 items-center justify-center rounded-full"
                style={{ backgroundColor: getStrokeColor(participant) }}
              >
                <Icon color="background" name="edit-2" size={12} />
              </View>
              <Icon
                color={participant.isMuted ? "muted-foreground" : "primary"}
                name={participant.isMuted ? "mic-off" : "mic"}
              />
            </>
          }
        />
      ))}
    </View>
  );
}

/** Returns a function that opens the list. */
export function useParticipantSheet(participants: Participant[]): () => void {
  useEffect(
    () => useParticipantStore.setState({ participants }),
    [participants]
  );
  useEffect(() => () => useParticipantStore.setState({ participants: [] }), []);

  return () =>
    presentSheet({
      title: "In this call",
      renderContent: (close) => <ParticipantList onCallEnd={close} />,
    });
}

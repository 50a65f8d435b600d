import { getStageHint } from "@sutura/live-session/labels";
import { getTileLabel } from "@sutura/live-session/tiles";
import type { Pen, Stage } from "@sutura/live-session/use-stage";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { StageVideo } from "./stage-video";
import { getTileIcon, VideoLabel } from "./video-label";

function PenControls({ pen }: { pen: Pen }) {
  return (
    <>
      {pen.isActive ? (
        <Button
          accessibilityLabel={
            pen.keepsStrokes ? "Keep drawings: on" : "Keep drawings: off"
          }
          icon={pen.keepsStrokes ? "check-square" : "square"}
          isCompact
          label="Keep"
          onPress={() => pen.setKeepsStrokes(!pen.keepsStrokes)}
          variant="secondary"
        />
      ) : null}
      {pen.canClear ? (
        <IconButton
          icon="trash-2"
          label="Clear drawings"
          onPress={pen.clearStrokes}
        />
      ) : null}
      <IconButton
        icon="edit-2"
        label={pen.isActive ? "Stop drawing" : "Draw"}
        onPress={() => pen.setIsActive(!pen.isActive)}
        variant={pen.isActive ? "primary" : "secondary"}
      />
    </>
  );
}

export function StageView({ stage }: { stage: Stage }) {
  const { tile, pen, strokes } = stage;
  const label = getTileLabel(tile);
  const hint = getStageHint(stage);

  return (
    <View
      aria-label={`Stage: ${label}`}
      className="flex-1 items-center justify-center overflow-hidden rounded-tile bg-card"
      role="region"
    >
      {tile.video ? (
        <StageVideo
          key={tile.id}
          pen={pen}
          source={tile.video}
          strokes={strokes}
        />
      ) : (
        <Avatar size={96} user={tile.participant} />
      )}
      <View
        className="absolute inset-2.5 justify-between"
        pointerEvents="box-none"
      >
        <View className="flex-row items-start gap-2" pointerEvents="box-none">
          <View className="flex-1 items-start" pointerEvents="none">
            {hint ? (
              <VideoLabel
                icon={stage.isAlone ? "clock" : "edit-2"}
                label={hint}
              />
            ) : null}
          </View>
          {stage.isPinned ? (
            <Button
              isCompact
              label="Unpin"
              onPress={() => stage.pinTile(null)}
              variant="secondary"
            />
          ) : null}
        </View>
        <View className="flex-row items-end gap-2" pointerEvents="box-none">
          <View className="flex-1 items-start" pointerEvents="none">
            {pen.isActive ? null : (
              <VideoLabel icon={getTileIcon(tile)} label={label} />
            )}
          </View>
          {tile.video ? <PenControls pen={pen} /> : null}
        </View>
      </View>
    </View>
  );
}

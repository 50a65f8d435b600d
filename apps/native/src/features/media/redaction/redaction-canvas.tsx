import { useState } from "react";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { describeBox, type Point, type Size } from "./box-geometry";
import type { EditorAction, EditorState } from "./editor-state";
import { getBoxFrame, type Photo, RedactedPhoto } from "./redacted-photo";

interface RedactionCanvasProps {
  dispatch: (action: EditorAction) => void;
  photo: Photo;
  state: EditorState;
}

/** Fits the photo into the free space. A drag draws a box, or moves the one that it starts on. */
export function RedactionCanvas({
  photo,
  state: { boxes, selectedIndex },
  dispatch,
}: RedactionCanvasProps) {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(size.width / photo.width, size.height / photo.height);
  const convertPoint = ({ x, y }: Point) => ({ x: x / scale, y: y / scale });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) =>
      dispatch({ type: "startDrag", point: convertPoint(event) })
    )
    .onUpdate((event) =>
      dispatch({ type: "moveDrag", point: convertPoint(event) })
    )
    .onFinalize(() => dispatch({ type: "endDrag" }));

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={dragGesture}>
        <View
          aria-label="Photo"
          collapsable={false}
          role="group"
          style={{ position: "absolute" }}
        >
          <RedactedPhoto boxes={boxes} photo={photo} scale={scale} />
          {boxes.map((box, index) => (
            <Pressable
              aria-checked={index === selectedIndex}
              aria-label={describeBox(box, index, photo)}
              className={
                index === selectedIndex
                  ? "border-2 border-accent border-dashed"
                  : "border border-input border-solid"
              }
              // biome-ignore lint/suspicious/noArrayIndexKey: a box has no state, and no identity but its index
              key={index}
              onPress={() => dispatch({ type: "selectBox", index })}
              role="radio"
              style={getBoxFrame(box, photo, scale)}
            />
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

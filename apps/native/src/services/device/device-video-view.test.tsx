import { MediaStream } from "@livekit/react-native-webrtc";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import { DeviceVideoView } from "./device-video-view";

jest.mock("@livekit/react-native-webrtc", () => ({
  RTCView: "RTCView",
  MediaStream: class {
    toURL() {
      return "stream-1";
    }
  },
}));

const LANDSCAPE_SIZE = { width: 1280, height: 720 };
const PORTRAIT_SIZE = { width: 720, height: 1280 };

function createPublication() {
  return { setEnabled: jest.fn(), setVideoDimensions: jest.fn() };
}

function renderVideo(publication = null) {
  const onFrameSizeChange = jest.fn();
  const source = { publication, track: { mediaStream: new MediaStream() } };
  render(
    <DeviceVideoView
      fit="contain"
      onFrameSizeChange={onFrameSizeChange}
      source={source}
    />
  );
  return { publication, onFrameSizeChange };
}

describe("DeviceVideoView", () => {
  it("shows the track's stream", () => {
    renderVideo();

    expect(screen.root).toHaveProp("streamURL", "stream-1");
  });

  it("receives a remote video only while mounted", () => {
    const { publication } = renderVideo(createPublication());

    screen.unmount();

    expect(publication.setEnabled.mock.calls).toEqual([[true], [false]]);
  });

  it("asks for a remote video in the view's pixel size", () => {
    const { publication } = renderVideo(createPublication());

    fireEvent(screen.root, "layout", {
      nativeEvent: { layout: { width: 100, height: 50 } },
    });

    expect(publication.setVideoDimensions).toHaveBeenCalledWith({
      width: 100 * PixelRatio.get(),
      height: 50 * PixelRatio.get(),
    });
  });

  it("reports a remote frame's size unchanged", () => {
    const { onFrameSizeChange } = renderVideo(createPublication());

    fireEvent(screen.root, "dimensionsChange", { nativeEvent: LANDSCAPE_SIZE });

    expect(onFrameSizeChange).toHaveBeenCalledWith(LANDSCAPE_SIZE);
  });

  it("reports the camera's frame as portrait in a portrait window", () => {
    const { onFrameSizeChange } = renderVideo();

    fireEvent(screen.root, "dimensionsChange", {
      nativeEvent: Platform.OS === "android" ? LANDSCAPE_SIZE : PORTRAIT_SIZE,
    });

    expect(onFrameSizeChange).toHaveBeenCalledWith(PORTRAIT_SIZE);
  });
});

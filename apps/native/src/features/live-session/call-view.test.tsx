import { buildLocalParticipant } from "@sutura/live-session/local-participant";
import { createMockServices } from "@test/mock-services";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { AppState } from "react-native";
import { CallView } from "./call-view";

jest.mock("@sutura/live-session/use-call-duration");
jest.mock("expo-haptics");
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const DRAWING_CHANNEL = { sendMessage: jest.fn(), subscribe: jest.fn() };

function buildDevice(fields = {}) {
  return {
    isOn: true,
    failure: null,
    track: {},
    setIsOn: jest.fn(),
    ...fields,
  };
}

async function renderCall(microphone = buildDevice()) {
  const camera = buildDevice();
  const audio = {
    startSession: jest.fn(async () => undefined),
    stopSession: jest.fn(),
    getSelectedOutput: () => null,
    listOutputs: async () => ["speaker", "earpiece"],
    selectOutput: jest.fn(),
  };
  const options = {
    credentials: { participant: { id: "01", displayName: "Amara Phiri" } },
    localMedia: { microphone, camera, screen: buildDevice({ track: null }) },
  };
  const video = {
    audio,
    VideoView: () => null,
    useLiveSession: () => ({
      status: "good",
      drawingChannel: DRAWING_CHANNEL,
      localParticipant: buildLocalParticipant(options),
      remoteParticipants: [],
    }),
  };
  renderScreen(
    () => (
      <CallView options={options} session={{ title: "Cleft lip repair" }} />
    ),
    { services: createMockServices({ video }) }
  );
  await screen.findByText("Good connection");
  return { audio, camera };
}

function changeAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) {
    act(() => listener(state));
  }
}

describe("CallView", () => {
  it("keeps the screen awake", async () => {
    await renderCall();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("holds the audio session while mounted", async () => {
    const { audio } = await renderCall();

    screen.unmount();

    expect(audio.startSession).toHaveBeenCalledTimes(1);
    expect(audio.stopSession).toHaveBeenCalledTimes(1);
  });

  it("gives haptic feedback on mute", async () => {
    await renderCall();

    fireEvent.press(screen.getByRole("button", { name: "Mute" }));

    expect(impactAsync).toHaveBeenCalled();
  });

  it("marks the preferred output while none is selected", async () => {
    await renderCall();

    fireEvent.press(screen.getByRole("button", { name: "Audio options" }));

    expect(await screen.findByRole("radio", { name: "Speaker" })).toBeChecked();
  });

  it("routes audio to the chosen output", async () => {
    const { audio } = await renderCall();

    fireEvent.press(screen.getByRole("button", { name: "Audio options" }));
    const earpieceButton = await screen.findByRole("radio", {
      name: "Phone earpiece",
    });
    await act(async () => fireEvent.press(earpieceButton));

    expect(audio.selectOutput).toHaveBeenCalledWith("earpiece");
  });

  it("pauses the camera while the app is in the background", async () => {
    const { camera } = await renderCall();

    changeAppState("background");
    changeAppState("active");

    expect(camera.setIsOn.mock.calls).toEqual([[false], [true]]);
  });

  it("links a denied microphone to the system settings", async () => {
    await renderCall(
      buildDevice({ isOn: false, failure: "denied", track: null })
    );

    fireEvent.press(screen.getByRole("button", { name: "Settings" }));

    expect(openSettings).toHaveBeenCalled();
  });
});

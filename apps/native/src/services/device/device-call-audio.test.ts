import { AudioSession } from "@livekit/react-native";
import { requireOptionalNativeModule } from "expo";
import { AppRegistry, Platform } from "react-native";

jest.mock("@livekit/react-native", () => ({
  AudioSession: {
    startAudioSession: jest.fn(),
    stopAudioSession: jest.fn(),
    getAudioOutputs: jest.fn(),
    selectAudioOutput: jest.fn(),
  },
}));
jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const isAndroid = Platform.OS === "android";
const callService = { startService: jest.fn(), stopService: jest.fn() };
requireOptionalNativeModule.mockReturnValue(isAndroid ? callService : null);
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask");
// The module reads both mocks when it loads.
const { deviceCallAudio } = require("./device-call-audio");
const runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();

describe("deviceCallAudio", () => {
  afterEach(() => deviceCallAudio.stopSession());

  it("activates the audio session once, however often it is started", async () => {
    await deviceCallAudio.startSession();
    await deviceCallAudio.startSession();

    expect(AudioSession.startAudioSession).toHaveBeenCalledTimes(1);
  });

  it("deactivates the audio session", async () => {
    await deviceCallAudio.stopSession();

    expect(AudioSession.stopAudioSession).toHaveBeenCalled();
  });

  it.each([
    ["startSession", callService.startService],
    ["stopSession", callService.stopService],
  ])("%s drives the foreground service where it exists", async (methodName, nativeFunction) => {
    await deviceCallAudio[methodName]();

    expect(nativeFunction).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it("runs the headless task until the session stops", async () => {
    await deviceCallAudio.startSession();
    const onFinish = jest.fn();
    const task = runHeadlessTask().then(onFinish);
    await new Promise(setImmediate);
    expect(onFinish).not.toHaveBeenCalled();

    await deviceCallAudio.stopSession();
    await task;

    expect(onFinish).toHaveBeenCalled();
  });

  it("lists the outputs that the phone has", async () => {
    AudioSession.getAudioOutputs.mockResolvedValue(
      isAndroid ? ["earpiece", "speaker"] : ["default", "force_speaker"]
    );

    expect(await deviceCallAudio.listOutputs()).toEqual(
      isAndroid ? ["speaker", "earpiece"] : ["automatic", "speaker"]
    );
  });

  it("selects the speaker by the platform's name for it", async () => {
    await deviceCallAudio.selectOutput("speaker");

    expect(AudioSession.selectAudioOutput).toHaveBeenCalledWith(
      isAndroid ? "speaker" : "force_speaker"
    );
  });

  it("reports the selected output", async () => {
    await deviceCallAudio.selectOutput("speaker");

    expect(deviceCallAudio.getSelectedOutput()).toBe("speaker");
  });

  it("clears the selected output when the session stops", async () => {
    await deviceCallAudio.selectOutput("speaker");

    await deviceCallAudio.stopSession();

    expect(deviceCallAudio.getSelectedOutput()).toBeNull();
  });
});

import { AudioSession } from "@livekit/react-native";
import { requireOptionalNativeModule } from "expo";
import { AppRegistry, Platform } from "react-native";
import type { AudioOutput, CallAudio } from "../video-service";

/** modules/call-service, which exists on Android only. On iOS, the audio background mode does its job. */
const callService = requireOptionalNativeModule<{
  startService(title: string, text: string): Promise<void>;
  stopService(): Promise<void>;
}>("CallService");

const OUTPUTS: { output: AudioOutput; deviceId: string }[] =
  Platform.OS === "ios"
    ? [
        { output: "automatic", deviceId: "default" },
        { output: "speaker", deviceId: "force_speaker" },
      ]
    : [
        { output: "bluetooth", deviceId: "bluetooth" },
        { output: "headset", deviceId: "headset" },
        { output: "speaker", deviceId: "speaker" },
        { output: "earpiece", deviceId: "earpiece" },
      ];

let isInCall = false;
// The SDK cannot report the current route.
let selectedOutput: AudioOutput | null = null;
const taskResolvers: (() => void)[] = [];

/** Android pauses JavaScript timers in the background unless a headless task runs, and reconnecting needs them. */
async function waitForCallEnd(): Promise<void> {
  if (isInCall) {
    await new Promise<void>((resolve) => taskResolvers.push(resolve));
  }
}

AppRegistry.registerHeadlessTask("CallService", () => waitForCallEnd);

export const deviceCallAudio: CallAudio = {
  async startSession() {
    // iOS counts activations, so a repeated one would outlast stopSession.
    const activation = isInCall ? null : AudioSession.startAudioSession();
    isInCall = true;
    await Promise.all([
      activation,
      callService?.startService("Live session", "Tap to return to the call."),
    ]);
  },

  async stopSession() {
    isInCall = false;
    selectedOutput = null;
    for (const resolveTask of taskResolvers.splice(0)) {
      resolveTask();
    }
    await Promise.all([
      AudioSession.stopAudioSession(),
      callService?.stopService(),
    ]);
  },

  getSelectedOutput: () => selectedOutput,

  async listOutputs() {
    const deviceIds = await AudioSession.getAudioOutputs();
    return OUTPUTS.filter(({ deviceId }) => deviceIds.includes(deviceId)).map(
      ({ output }) => output
    );
  },

  async selectOutput(newOutput) {
    const entry = OUTPUTS.find(({ output }) => output === newOutput);
    if (entry) {
      await AudioSession.selectAudioOutput(entry.deviceId);
      selectedOutput = newOutput;
    }
  },
};

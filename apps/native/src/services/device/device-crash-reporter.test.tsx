import {
  addBreadcrumb,
  close,
  flush,
  getClient,
  init,
  setExtra,
} from "@sentry/react-native";
import { createMockServices } from "@test/mock-services";
import { render, screen } from "@testing-library/react-native";
import { AppProviders } from "@/app-providers";
import { CrashBoundary } from "@/features/startup/crash-boundary";
import {
  deviceCrashReporter,
  startCrashReporting,
} from "./device-crash-reporter";

// Sentry starts an interval when it is imported. A real one would outlive this file and keep its worker alive.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers({ advanceTimers: true });
  const actualModule = jest.requireActual("@sentry/react-native");
  return { ...actualModule, init: jest.fn(actualModule.init) };
});

const DSN = "https://key@sentry.example/1";
const PRIVATE_WORD = "perforated";

function CrashingScreen({ text }) {
  const error = new TypeError(`Cannot render ${text}`, {
    cause: new Error(text),
  });
  error.stack = `TypeError: Cannot render ${text}\n    at render (address at index.android.bundle:1:4200)`;
  throw error;
}

async function sendCrash(text: string): Promise<string> {
  globalThis.fetch = jest.fn(async () => new Response("{}"));
  jest.spyOn(console, "error").mockImplementation();
  startCrashReporting(DSN);
  const onSend = jest.fn();
  getClient().on("beforeEnvelope", onSend);
  addBreadcrumb({
    category: "fetch",
    message: text,
    data: { url: `/cases?q=${text}` },
  });
  setExtra("draft", text);

  render(
    <AppProviders
      services={createMockServices({ crashReporter: deviceCrashReporter })}
    >
      <CrashBoundary>
        <CrashingScreen text={text} />
      </CrashBoundary>
    </AppProviders>
  );
  await screen.findByRole("button", { name: "Restart" });
  await flush();
  await close();
  return JSON.stringify(onSend.mock.calls);
}

function getInitOptions() {
  init.mockImplementationOnce(jest.fn());
  startCrashReporting(DSN);
  return init.mock.lastCall[0];
}

describe("crash reporting", () => {
  it("is off without a DSN", () => {
    startCrashReporting(undefined);

    expect(getClient()).toBeUndefined();
  });

  it.each([
    ["a chat message", `Bed 4 has a ${PRIVATE_WORD} ulcer`],
    [
      "case notes that resemble a stack",
      `Appendix\n    at base (${PRIVATE_WORD}:1:2)\n    at ${PRIVATE_WORD} (tip:3:4)`,
    ],
  ])("reports a crash without the text of %s", async (_description, text) => {
    const sentJson = await sendCrash(text);

    expect(sentJson).toContain('"type":"TypeError"');
    expect(sentJson).not.toContain(PRIVATE_WORD);
  });

  it("disables the native SDKs, whose events are not filtered", () => {
    expect(getInitOptions().enableNative).toBe(false);
  });

  it("drops a stack frame that is outside the bundle", () => {
    const stacktrace = { frames: [{ filename: PRIVATE_WORD }] };

    const event = getInitOptions().beforeSend({
      exception: { values: [{ stacktrace }] },
    });

    expect(event.exception.values[0].stacktrace.frames).toEqual([]);
  });
});

import { authenticateAsync } from "expo-local-authentication";
import { deviceBiometrics } from "./device-biometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
}));

describe("deviceBiometrics", () => {
  it.each([true, false])("reports the system's result %s", async (success) => {
    authenticateAsync.mockResolvedValue({ success });

    expect(await deviceBiometrics.authenticateOwner("Unlock")).toBe(success);
  });
});

import { requireSecureOrigin } from "./env";

describe("requireSecureOrigin", () => {
  it("refuses an http address", () => {
    expect(() => requireSecureOrigin("http://sutura.example")).toThrow(
      "must be an https address"
    );
  });
});

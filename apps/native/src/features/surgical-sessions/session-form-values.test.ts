import { mergeInviteeIds } from "./session-form-values";

describe("mergeInviteeIds", () => {
  it("applies the host's edits on top of a concurrent self-invitation", () => {
    expect(
      mergeInviteeIds({
        initialIds: ["kept", "removed"],
        editedIds: ["kept", "added"],
        savedIds: ["kept", "removed", "self-invited"],
      })
    ).toEqual(["kept", "added", "self-invited"]);
  });
});

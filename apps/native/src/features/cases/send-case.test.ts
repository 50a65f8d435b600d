import { getNewCaseValues } from "@sutura/domain/cases";
import { createErrorResponse, mockApi } from "@test/mock-api";
import { sendCase } from "./send-case";

describe("sendCase", () => {
  it("omits an attachment that the other device removed when the local version wins", async () => {
    const requests = mockApi({
      "PUT /cases/1": ({ version }) =>
        version === 2 ? {} : createErrorResponse(409, "case_version_conflict"),
      "GET /cases/1": { version: 2, media: [{ key: "kept" }] },
    });
    const draft = {
      id: "1",
      baseVersion: 1,
      keptMedia: [{ key: "kept" }, { key: "removed" }],
      attachments: [],
      values: getNewCaseValues("2027-01-08"),
    };

    await sendCase(draft, {
      resolveConflict: async () => "local",
      submitWithUploads: (_attachments, submit) => submit(["uploaded"]),
    });

    expect(requests.at(-1).body.mediaKeys).toEqual(["kept", "uploaded"]);
  });
});

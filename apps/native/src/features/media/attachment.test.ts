import { mockApi } from "@test/mock-api";
import { createMockServices } from "@test/mock-services";
import { useAuthStore } from "@/lib/auth/auth-store";
import { keepAttachment, uploadAttachment } from "./attachment";

const PDF = {
  kind: "pdf",
  fileName: "Notes.pdf",
  uri: "file:///cache/a.pdf",
  path: "user/1/Notes.pdf",
};

describe("keepAttachment", () => {
  it("refuses a PDF over 20 MB", async () => {
    const { files } = createMockServices();
    files.keepFile.mockResolvedValue(20 * 1024 * 1024 + 1);

    await expect(keepAttachment(files, "user", PDF)).rejects.toMatchObject({
      code: "pdf_too_large",
    });
  });
});

describe("uploadAttachment", () => {
  it("uploads again with a refreshed token after a 401", async () => {
    const { files } = createMockServices();
    useAuthStore.setState({
      session: { userId: "user", accessToken: "expired", refreshToken: "r1" },
    });
    mockApi({
      "POST /auth/refresh": { accessToken: "fresh", refreshToken: "r2" },
    });
    files.uploadFile.mockResolvedValueOnce({
      status: 401,
      body: JSON.stringify({ code: "invalid_token" }),
    });

    await uploadAttachment(files, PDF, jest.fn());

    expect(
      files.uploadFile.mock.calls.map(
        ([upload]) => upload.headers.Authorization
      )
    ).toEqual(["Bearer expired", "Bearer fresh"]);
  });
});

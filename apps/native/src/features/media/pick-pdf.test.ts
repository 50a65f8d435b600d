import { pickPdf } from "./pick-pdf";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({
    assets: [{ name: "Notes.txt", mimeType: "text/plain" }],
  }),
}));

describe("pickPdf", () => {
  it("refuses another file type that the picker returns", async () => {
    await expect(pickPdf()).rejects.toMatchObject({
      code: "unsupported_media_type",
    });
  });
});

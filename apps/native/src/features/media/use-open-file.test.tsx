import { mockApi } from "@test/mock-api";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Button } from "@/components/ui/button";
import { useOpenFile } from "./use-open-file";

const PDF = {
  url: "/api/v1/media/1",
  fileName: "Notes.pdf",
  mime: "application/pdf",
};
const CONTENT = "%PDF-1.7";

function OpenButton() {
  const openFile = useOpenFile();
  return <Button label="Open" onPress={() => openFile.mutate(PDF)} />;
}

function openPdf(receivedContent: string) {
  const headers = { "Content-Length": String(CONTENT.length) };
  mockApi({ "GET /media/1": new Response(receivedContent, { headers }) });
  const { services } = renderScreen(OpenButton);
  fireEvent.press(screen.getByRole("button", { name: "Open" }));
  return services.files;
}

describe("useOpenFile", () => {
  it("opens a complete download", async () => {
    const files = openPdf(CONTENT);

    await waitFor(() => expect(files.openFile).toHaveBeenCalledTimes(1));
  });

  it("does not open a truncated download", async () => {
    const files = openPdf("%PDF");

    await screen.findByText("We can’t reach Sutura.", { exact: false });

    expect(files.openFile).not.toHaveBeenCalled();
  });
});

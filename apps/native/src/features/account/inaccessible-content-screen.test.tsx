import { mockApi } from "@test/mock-api";
import { buildPage } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { screen, userEvent } from "@testing-library/react-native";
import { InaccessibleContentScreen } from "./inaccessible-content-screen";

describe("InaccessibleContentScreen", () => {
  it.each(["post", "comment", "message"])("deletes a %s", async (kind) => {
    const items = [
      { id: "1", kind, text: "Which mesh?", createdAt: "2026-01-08T09:00:00Z" },
    ];
    mockApi({
      "GET /me/inaccessible-content": () => buildPage(items),
      [`DELETE /${kind}s/1`]: () => items.pop(),
    });
    renderScreen(InaccessibleContentScreen);

    await userEvent.press(
      await screen.findByRole("button", { name: `Delete ${kind}` })
    );
    await userEvent.press(
      await screen.findByRole("button", { name: "Delete for everyone" })
    );

    expect(await screen.findByText("Nothing here")).toBeOnTheScreen();
  });
});

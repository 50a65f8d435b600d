import { mockApi } from "@test/mock-api";
import { renderScreen } from "@test/render-screen";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { subMinutes } from "date-fns";
import { ExtensionNotice } from "./extension-notice";

function renderNotice({ durationMin = 60, remainingMin }) {
  const startAt = subMinutes(
    new Date(),
    durationMin - remainingMin
  ).toISOString();
  renderScreen(() => (
    <ExtensionNotice session={{ id: "1", startAt, durationMin }} />
  ));
}

describe("ExtensionNotice", () => {
  it("extends a session that is about to end", async () => {
    const requests = mockApi({
      "GET /calendar": { items: [] },
      "PATCH /sessions/1": { id: "1" },
    });
    renderNotice({ remainingMin: 10 });

    await userEvent.press(screen.getByRole("button", { name: "Extend" }));
    await userEvent.press(
      screen.getByText("30 more minutes", { exact: false })
    );

    await waitFor(() =>
      expect(requests.at(-1)?.body).toEqual({ durationMin: 90 })
    );
  });

  it.each([
    { remainingMin: 20 },
    { remainingMin: -1 },
    { remainingMin: 10, durationMin: 480 },
  ])("is absent for %o", (timing) => {
    renderNotice(timing);

    expect(screen.queryByRole("button", { name: "Extend" })).toBeNull();
  });
});

import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import { addMinutes } from "date-fns";
import { SessionFooter } from "./session-footer";

const ENDED_SESSION = {
  id: "session-id",
  procedure: "Sigmoid colectomy",
  startAt: "2026-01-07T22:30:00Z",
  durationMin: 60,
  status: "ended",
  ownResponse: "accepted",
  canRejoin: false,
};

function renderFooter(session, userFields = {}) {
  return renderScreen(() => <SessionFooter session={session} />, {
    currentUser: buildUser(userFields),
  });
}

describe("SessionFooter of a scheduled session", () => {
  it.each([
    [11, true],
    [9, false],
  ])("%i minutes before the start sets disabled to %s", (leadTimeMin, disabled) => {
    const startAt = addMinutes(new Date(), leadTimeMin);

    renderFooter({ ...ENDED_SESSION, status: "scheduled", startAt });

    expect(screen.getByRole("button", { disabled })).toBeOnTheScreen();
  });
});

describe("SessionFooter of an ended session", () => {
  it("prefills the case with the date in the profile's time zone", async () => {
    const { onNavigate } = renderFooter(ENDED_SESSION, {
      isVerified: true,
      timezone: "Africa/Blantyre",
    });

    fireEvent.press(
      await screen.findByRole("button", { name: "Log this case" })
    );

    expect(onNavigate).toHaveBeenCalledWith({
      name: "CaseEditor",
      params: { date: "2026-01-08", procedure: "Sigmoid colectomy" },
    });
  });

  it("offers no case to an unverified user", async () => {
    renderFooter(ENDED_SESSION);
    await screen.findByText("This session has ended.");

    expect(screen.queryByRole("button", { name: "Log this case" })).toBeNull();
  });

  it("offers Rejoin while the call overruns", async () => {
    renderFooter({ ...ENDED_SESSION, canRejoin: true });

    expect(
      await screen.findByRole("button", { name: "Rejoin session" })
    ).toBeEnabled();
  });
});

import { mockApi } from "@test/mock-api";
import { buildPage, buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { screen } from "@testing-library/react-native";
import { MentorsScreen } from "./mentors-screen";

jest.mock("@/lib/hooks/use-current-time", () => ({
  useCurrentTime: () => new Date("2027-01-08T23:30:00Z"),
}));

describe("MentorsScreen", () => {
  it("shows the time in the mentor's zone", async () => {
    mockApi({
      "GET /mentors": buildPage([buildUser({ timezone: "Asia/Kathmandu" })]),
    });

    renderScreen(MentorsScreen);

    expect(await screen.findByText("05:15 local")).toBeOnTheScreen();
  });
});

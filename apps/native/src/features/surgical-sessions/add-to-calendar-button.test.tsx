import { renderScreen } from "@test/render-screen";
import { screen, userEvent } from "@testing-library/react-native";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { Platform } from "react-native";
import { AddToCalendarButton } from "./add-to-calendar-button";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));

const SESSION = {
  id: "1",
  title: "Hernia repair",
  startAt: "2027-01-08T09:00:00Z",
  durationMin: 90,
};

async function pressOnIos(version: string) {
  jest.replaceProperty(Platform, "OS", "ios");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  await userEvent.press(
    screen.getByRole("button", { name: "Add to phone calendar" })
  );
}

describe("AddToCalendarButton", () => {
  beforeEach(() => {
    renderScreen(() => <AddToCalendarButton session={SESSION} />);
  });

  it("opens the event form on iOS 17 without the calendar permission", async () => {
    await pressOnIos("17.0");

    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: new Date("2027-01-08T09:00:00Z"),
        endDate: new Date("2027-01-08T10:30:00Z"),
      })
    );
  });

  it("explains a denied calendar permission on iOS 16", async () => {
    await pressOnIos("16.4");

    expect(await screen.findByText("Allow the calendar")).toBeOnTheScreen();
  });
});

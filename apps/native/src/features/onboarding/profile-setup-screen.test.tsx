import { mockApi } from "@test/mock-api";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ProfileSetupScreen } from "./profile-setup-screen";

describe("ProfileSetupScreen", () => {
  it("asks before Back discards a typed name", async () => {
    mockApi({});
    const { navigationRef } = renderScreen(ProfileSetupScreen, {
      currentUser: buildUser({ displayName: "" }),
    });
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText("Name"), "Nora Lind")
    );

    act(() => navigationRef.goBack());

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});

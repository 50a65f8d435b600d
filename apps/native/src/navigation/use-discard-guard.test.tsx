import { StackActions } from "@react-navigation/native";
import { renderScreen } from "@test/render-screen";
import { act, screen } from "@testing-library/react-native";
import { useDiscardGuard } from "./use-discard-guard";

function renderGuard({ hasChanges }) {
  let guard: ReturnType<typeof useDiscardGuard>;
  function GuardedScreen() {
    guard = useDiscardGuard(hasChanges);
    return null;
  }
  const { navigationRef } = renderScreen(GuardedScreen);
  return { navigationRef, leaveScreen: guard.leaveScreen };
}

describe("useDiscardGuard", () => {
  it("asks before Back leaves a changed form", () => {
    const { navigationRef } = renderGuard({ hasChanges: true });

    act(() => navigationRef.goBack());

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("leaveScreen", () => {
  it("leaves a changed form without asking", async () => {
    const { navigationRef, leaveScreen } = renderGuard({ hasChanges: true });

    await act(async () => leaveScreen());

    expect(navigationRef.getCurrentRoute().name).toBe("Previous");
  });

  it("does nothing once the user has left", () => {
    const { navigationRef, leaveScreen } = renderGuard({ hasChanges: false });
    act(() => navigationRef.goBack());

    act(() => leaveScreen(StackActions.replace("Subject")));

    expect(navigationRef.getCurrentRoute().name).toBe("Previous");
  });
});

import { createErrorResponse, mockApi } from "@test/mock-api";
import { buildPost, buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { ComposerScreen } from "./composer-screen";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

async function submitPost(text: string) {
  fireEvent.changeText(screen.getByLabelText("Your post"), text);
  await userEvent.press(screen.getByRole("button", { name: "Post" }));
}

describe("ComposerScreen", () => {
  it.each([
    ["Write something to post.", "   "],
    ["Use up to 5,000 characters.", "a".repeat(5001)],
  ])("shows '%s' under an invalid text", async (message, text) => {
    mockApi({});
    renderScreen(ComposerScreen);

    await submitPost(text);

    expect(screen.getByRole("alert")).toHaveTextContent(message);
  });

  it("retries with the same clientId", async () => {
    const createPost = jest
      .fn()
      .mockReturnValueOnce(createErrorResponse(500, "internal_error"))
      .mockReturnValue(buildPost());
    mockApi({ "POST /posts": createPost });
    renderScreen(ComposerScreen);
    await submitPost("A question");

    await userEvent.press(await screen.findByRole("button", { name: "Retry" }));
    await screen.findByText("Posted.");

    const [[firstBody], [secondBody]] = createPost.mock.calls;
    expect(secondBody.clientId).toBe(firstBody.clientId);
  });

  it("offers no clinical post to a Supporter", () => {
    mockApi({});
    renderScreen(ComposerScreen, {
      currentUser: buildUser({ isVerified: false }),
    });

    expect(screen.queryByRole("switch")).toBeNull();
  });

  it("requires the patient's consent for a clinical post", async () => {
    const createPost = jest.fn();
    mockApi({ "POST /posts": createPost });
    renderScreen(ComposerScreen, {
      currentUser: buildUser({ isVerified: true }),
    });
    await userEvent.press(screen.getByRole("switch"));

    await submitPost("A question");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Confirm the patient’s consent to post this."
    );
    expect(createPost).not.toHaveBeenCalled();
  });

  it("links to the system settings when the camera is denied", async () => {
    mockApi({});
    renderScreen(ComposerScreen);

    await userEvent.press(screen.getByRole("button", { name: "Camera" }));
    await userEvent.press(
      await screen.findByRole("button", { name: "Open settings" })
    );

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

import { mockApi } from "@test/mock-api";
import { buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AuthenticatedImage } from "./authenticated-image";

describe("AuthenticatedImage", () => {
  it("shows a message after a failed load", async () => {
    mockApi({ "GET /me": () => buildUser() });
    renderScreen(() => <AuthenticatedImage url="/api/v1/media/photo" />);

    await act(async () => screen.UNSAFE_getByType(Image).props.onError());

    expect(screen.getByText("This photo didn’t load")).toBeOnTheScreen();
  });

  it("does not use the unencrypted disk cache by default", () => {
    renderScreen(() => <AuthenticatedImage url="/api/v1/media/photo" />);

    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe("memory");
  });
});

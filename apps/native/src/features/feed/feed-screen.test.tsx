import {
  createErrorResponse,
  mockApi,
  mockUnreachableApi,
} from "@test/mock-api";
import { buildPage, buildPost } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { FeedScreen } from "./feed-screen";

const POST = buildPost({ likeCount: 2 });

describe("FeedScreen", () => {
  it("shows new posts after a pull to refresh", async () => {
    mockApi({ "GET /feed": buildPage([]) });
    renderScreen(FeedScreen);
    await screen.findByText("Your feed starts here");
    mockApi({ "GET /feed": buildPage([POST]) });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    mockApi({
      "GET /feed": (_body, url) =>
        url.searchParams.has("cursor")
          ? buildPage([buildPost({ text: "Older" })])
          : buildPage([POST], "next"),
    });

    renderScreen(FeedScreen);

    expect(await screen.findByText("Older")).toBeOnTheScreen();
  });

  it("loads on Retry after a failure", async () => {
    mockApi({ "GET /feed": () => createErrorResponse(500, "internal_error") });
    renderScreen(FeedScreen);
    const retryButton = await screen.findByRole("button", { name: "Retry" });
    mockApi({ "GET /feed": buildPage([POST]) });

    await userEvent.press(retryButton);

    expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  });

  it("says that it is offline when the server is unreachable", async () => {
    mockUnreachableApi();

    renderScreen(FeedScreen);

    expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
  });

  it("counts a like before the server answers", async () => {
    mockApi({
      "GET /feed": buildPage([POST]),
      [`PUT /posts/${POST.id}/like`]: () => new Promise(jest.fn()),
    });
    renderScreen(FeedScreen);

    await userEvent.press(
      await screen.findByRole("button", { name: "Like, 2 likes" })
    );

    expect(
      await screen.findByRole("button", { name: "Unlike, 3 likes" })
    ).toBeOnTheScreen();
  });

  it("rolls back a like that the server refuses", async () => {
    mockApi({ "GET /feed": buildPage([POST]) });
    renderScreen(FeedScreen);

    await userEvent.press(
      await screen.findByRole("button", { name: "Like, 2 likes" })
    );
    await screen.findByText("This is no longer available.");

    expect(
      await screen.findByRole("button", { name: "Like, 2 likes" })
    ).toBeOnTheScreen();
  });
});

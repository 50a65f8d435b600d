import { buildPost } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { act, screen, userEvent } from "@testing-library/react-native";
import { create } from "zustand";
import { PostCard } from "./post-card";

const REVEAL_BUTTON = { name: "Reveal photo 1 of 1" };

function buildPhotoPost(id: string, isClinical: boolean) {
  const media = [{ key: id, kind: "image", width: 800, height: 600 }];
  return buildPost({ id, isClinical, media });
}

/** Returns the function that gives the same card another post, as a recycling list does. */
function renderRow(initialPost) {
  const useRowStore = create(() => ({ post: initialPost }));
  renderScreen(() => <PostCard post={useRowStore().post} />);
  return (post) => act(() => useRowStore.setState({ post }));
}

describe("PostCard in a recycled row", () => {
  it("blurs a clinical photo after a revealed one", async () => {
    const recycleRow = renderRow(buildPhotoPost("first", true));
    await userEvent.press(screen.getByRole("button", REVEAL_BUTTON));

    recycleRow(buildPhotoPost("second", true));

    expect(screen.getByRole("button", REVEAL_BUTTON)).toBeOnTheScreen();
  });

  it("blurs a clinical photo after an ordinary one", () => {
    const recycleRow = renderRow(buildPhotoPost("first", false));

    recycleRow(buildPhotoPost("second", true));

    expect(screen.getByRole("button", REVEAL_BUTTON)).toBeOnTheScreen();
  });
});

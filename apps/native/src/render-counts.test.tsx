import { randomUUID } from "node:crypto";
import { CONVERSATION_ID, createFakeChatServer } from "@test/fake-chat-server";
import { mockApi } from "@test/mock-api";
import { buildPage, buildPost, buildUser } from "@test/records";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Text } from "@/components/ui/text";
import { NewCaseScreen } from "@/features/cases/case-editor-screens";
import { setCachedCase } from "@/features/cases/case-queries";
import { CasesScreen } from "@/features/cases/cases-screen";
import { ChatThreadScreen } from "@/features/chat/chat-thread-screen";
import { ComposerScreen } from "@/features/composer/composer-screen";
import { FeedScreen } from "@/features/feed/feed-screen";
import { PostDetailScreen } from "@/features/posts/post-detail-screen";
import { queryClient } from "@/lib/api/query-client";

// Every row and field contains a Text, so its calls show what rendered.
jest.mock("@/components/ui/text", () => {
  const actualModule = jest.requireActual("@/components/ui/text");
  return { ...actualModule, Text: jest.fn(actualModule.Text) };
});

const ROW_TEXTS = Array.from({ length: 500 }, (_, index) => `Row ${index}`);
const POSTS = ROW_TEXTS.map((text, likeCount) =>
  buildPost({ text, likeCount })
);
const CASES = ROW_TEXTS.map((procedure) => ({
  id: randomUUID(),
  date: "2027-01-08",
  procedure,
  role: "primary",
  outcome: null,
}));

function listRenderedTexts() {
  return Text.mock.calls.map(([{ children }]) => children);
}

function listRenderedRows() {
  return listRenderedTexts().filter((text) => ROW_TEXTS.includes(text));
}

async function waitUntilIdle() {
  await waitFor(() =>
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0)
  );
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function openScreen(Component, handlers, params) {
  mockApi(handlers);
  renderScreen(Component, { params });
  await waitUntilIdle();
  Text.mockClear();
}

function typeCharacter(label: string) {
  fireEvent.changeText(screen.getByLabelText(label), "a");
  Text.mockClear();
  fireEvent.changeText(screen.getByLabelText(label), "ab");
}

// The lists render on timers, which then fire only inside act.
beforeAll(() => {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
});

describe("a list of 500 rows", () => {
  it("renders only the liked post", async () => {
    await openScreen(FeedScreen, {
      "GET /feed": buildPage(POSTS),
      [`PUT /posts/${POSTS[2].id}/like`]: {},
    });

    fireEvent.press(screen.getByLabelText("Like, 2 likes"));
    await waitUntilIdle();

    expect(listRenderedRows()).toEqual(["Row 2"]);
  });

  it("renders only the edited case", async () => {
    await openScreen(CasesScreen, { "GET /cases": buildPage(CASES) });
    const editedCase = { ...CASES[2], diagnosisCode: "K35.8" };
    mockApi({ "GET /cases": buildPage(CASES.with(2, editedCase)) });

    await act(() => setCachedCase(editedCase));
    await waitUntilIdle();

    expect(listRenderedRows()).toEqual(["Row 2"]);
  });

  it("renders no case for a character of a search", async () => {
    await openScreen(CasesScreen, { "GET /cases": buildPage(CASES) });
    await screen.findByText("Row 2");

    typeCharacter("Search cases");

    expect(listRenderedRows()).toEqual([]);
  });

  it("renders no comment for a character of a new one", async () => {
    const [post, ...comments] = POSTS;
    await openScreen(
      PostDetailScreen,
      {
        [`GET /posts/${post.id}`]: post,
        [`GET /posts/${post.id}/comments`]: buildPage(comments),
      },
      { postId: post.id }
    );
    await screen.findByText("Row 2");

    typeCharacter("Add a comment");

    expect(listRenderedRows()).toEqual([]);
  });

  it("renders no message for a character of a new one", async () => {
    const server = createFakeChatServer(ROW_TEXTS.length);
    for (const text of ROW_TEXTS) {
      server.storeMessage({ text });
    }
    const path = `/conversations/${CONVERSATION_ID}`;
    await openScreen(
      ChatThreadScreen,
      {
        [`GET ${path}`]: {
          id: CONVERSATION_ID,
          kind: "direct",
          peer: buildUser(),
        },
        [`GET ${path}/messages`]: server.getPage({}),
      },
      { conversationId: CONVERSATION_ID }
    );
    await screen.findByText("Row 499");

    typeCharacter("Message");

    expect(listRenderedRows()).toEqual([]);
  });

  it("renders no post for a character of a new one", async () => {
    const ComposerOverFeed = (props) => (
      <>
        <FeedScreen />
        <ComposerScreen {...props} />
      </>
    );
    await openScreen(ComposerOverFeed, { "GET /feed": buildPage(POSTS) });
    await screen.findByText("Row 2");

    typeCharacter("Your post");

    expect(listRenderedRows()).toEqual([]);
  });
});

describe("the case editor", () => {
  it("renders no other field for a character of the notes", async () => {
    const fieldLabels = [
      "Procedure",
      "Your role",
      "Outcome (optional)",
      "Date",
      "Notes (optional)",
    ];
    await openScreen(NewCaseScreen, {});

    typeCharacter("Notes (optional)");

    expect(
      listRenderedTexts().filter((text) => fieldLabels.includes(text))
    ).toEqual(["Notes (optional)"]);
  });
});

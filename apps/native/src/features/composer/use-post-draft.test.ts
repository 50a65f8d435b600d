import { act, renderHook } from "@testing-library/react-native";
import { closeUserStores } from "@/lib/storage/user-stores";
import { type ComposerParams, usePostDraft } from "./use-post-draft";

jest.mock("@/services/app-services", () => ({ useServices: () => ({}) }));

const GROUP_TARGET = { targetType: "group", targetId: "group-1" } as const;

function renderDraft(params?: ComposerParams) {
  return renderHook(() => usePostDraft(params)).result;
}

function saveGroupDraftFromFeed() {
  const composer = renderDraft();
  act(() => composer.current.setTarget(GROUP_TARGET));
  act(() => composer.current.setText("For members only"));
}

describe("usePostDraft", () => {
  beforeEach(() => closeUserStores({ keepsUnsentItems: false }));

  it("keeps a group's draft out of the feed's Composer", () => {
    const groupComposer = renderDraft({ groupId: GROUP_TARGET.targetId });

    act(() => groupComposer.current.setText("For members only"));

    expect(renderDraft().current.draft.text).toBe("");
  });

  it("keeps a restored target when the text is cleared", () => {
    saveGroupDraftFromFeed();
    const composer = renderDraft();

    act(() => composer.current.setText(""));

    expect(composer.current.target).toEqual(GROUP_TARGET);
  });

  it("changes the clientId with the target", () => {
    saveGroupDraftFromFeed();
    const composer = renderDraft();
    const previousClientId = composer.current.draft.clientId;

    act(() => composer.current.setTarget({ targetType: "profile" }));

    expect(composer.current.draft.clientId).not.toBe(previousClientId);
  });
});

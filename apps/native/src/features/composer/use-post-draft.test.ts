import { act, renderHook } from "@testing-library/react-native";
import { type ComposerParams, usePostDraft } from "./use-post-draft";

const mockFiles = { deleteDirectory: jest.fn() };
jest.mock("@/services/app-services", () => ({
  useServices: () => ({ files: mockFiles }),
}));

const GROUP_TARGET = { targetType: "group", targetId: "group-1" } as const;

function renderDraft(params?: ComposerParams) {
  return renderHook(() => usePostDraft(params)).result;
}

function saveGroupDraftFromFeed() {
  const composer = renderDraft();
  act(() => composer.current.updateSettings({ target: GROUP_TARGET }));
  act(() => composer.current.setText("For members only"));
}

describe("usePostDraft", () => {
  it("keeps a group's draft out of the feed's Composer", () => {
    const groupComposer = renderDraft({ groupId: GROUP_TARGET.targetId });

    act(() => groupComposer.current.setText("For members only"));

    expect(renderDraft().current.draft.text).toBe("");
  });

  it("keeps a draft that was typed while an earlier one was being sent", () => {
    const composer = renderDraft();
    act(() => composer.current.setText("Sent"));
    const { draft, discardSentDraft } = composer.current;
    act(() => composer.current.setText("Typed later"));

    act(() => discardSentDraft(draft));

    expect(composer.current.draft.text).toBe("Typed later");
  });

  it("keeps a restored target when the text is cleared", () => {
    saveGroupDraftFromFeed();
    const composer = renderDraft();

    act(() => composer.current.setText(""));

    expect(composer.current.settings.target).toEqual(GROUP_TARGET);
  });

  it("restores a clinical flag that was set before any content", () => {
    const composer = renderDraft();

    act(() => composer.current.updateSettings({ isClinical: true }));
    act(() => composer.current.setText("Day five after a graft"));

    expect(renderDraft().current.settings.isClinical).toBe(true);
  });

  it("saves a clinical flag that was set while a photo was being prepared", () => {
    const composer = renderDraft();
    act(() => composer.current.setText("Day five after a graft"));
    const { addAttachments } = composer.current;

    act(() => composer.current.updateSettings({ isClinical: true }));
    act(() => addAttachments([]));

    expect(renderDraft().current.settings.isClinical).toBe(true);
  });

  it("deletes the original of a redacted photo", () => {
    const original = { path: "user/1/Photo.jpeg" };
    const composer = renderDraft();
    act(() => composer.current.addAttachments([original]));

    act(() =>
      composer.current.replaceAttachment(original, {
        path: "user/2/Photo.jpeg",
      })
    );

    expect(mockFiles.deleteDirectory.mock.calls).toEqual([["user/1"]]);
  });

  it("changes the clientId with the target", () => {
    saveGroupDraftFromFeed();
    const composer = renderDraft();
    const previousClientId = composer.current.draft.clientId;

    act(() =>
      composer.current.updateSettings({ target: { targetType: "profile" } })
    );

    expect(composer.current.draft.clientId).not.toBe(previousClientId);
  });
});

import { pressButton } from "@test/press-button";
import { renderScreen } from "@test/render-screen";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { captureRef } from "react-native-view-shot";
import { RedactionScreen } from "./redaction-screen";
import { useReplacementHandler } from "./replacement-handlers";

const PHOTO = { path: "user/1/Photo.jpeg", width: 2048, height: 1536 };
const onReplace = jest.fn();

// These mocks pass an image's size in place of its data URI.
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async () => ({ width: 2049, height: 1536 })),
}));
jest.mock("expo-image-manipulator", () => {
  function manipulate(initialSize) {
    let size = initialSize;
    return {
      crop({ width, height }) {
        size = { width, height };
      },
      release: jest.fn(),
      renderAsync: async () => ({
        ...size,
        release: jest.fn(),
        saveAsync: async () => ({ ...size, uri: "file:///cache/a.jpeg" }),
      }),
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

function EditorWithForm() {
  const handlerId = useReplacementHandler(onReplace);
  return <RedactionScreen route={{ params: { ...PHOTO, handlerId } }} />;
}

async function saveOneBox() {
  await pressButton("Add a box");
  await pressButton("Save photo");
}

function findCapturedImageProps() {
  return waitFor(
    () =>
      screen.UNSAFE_getAllByType(Image).find(({ props }) => props.onDisplay)
        .props
  );
}

async function emitImageEvent(handlerName: string) {
  const imageProps = await findCapturedImageProps();
  await act(async () => imageProps[handlerName]());
}

describe("RedactionScreen", () => {
  it("replaces the photo with a copy of the same size", async () => {
    renderScreen(EditorWithForm);

    await saveOneBox();
    await emitImageEvent("onDisplay");

    expect(onReplace).toHaveBeenCalledWith(
      expect.objectContaining({ width: 2048, height: 1536 })
    );
  });

  it("captures nothing before the image is displayed", async () => {
    renderScreen(EditorWithForm);

    await saveOneBox();
    await findCapturedImageProps();

    expect(captureRef).not.toHaveBeenCalled();
  });

  it("adds no box during a save", async () => {
    renderScreen(EditorWithForm);
    await saveOneBox();
    await screen.findByRole("button", { busy: true });

    await pressButton("Add a box");

    expect(screen.getAllByRole("radio")).toHaveLength(1);
  });

  it.each([
    ["the image does not load", "onError", () => undefined],
    [
      "the capture fails",
      "onDisplay",
      () => captureRef.mockRejectedValueOnce(new Error("out of memory")),
    ],
    [
      "the capture has another size",
      "onDisplay",
      () => captureRef.mockResolvedValueOnce({ width: 1170, height: 878 }),
    ],
    [
      "the disk is full",
      "onDisplay",
      (files) => files.keepFile.mockRejectedValueOnce(new Error("ENOSPC")),
    ],
  ])("says that the photo is uncovered when %s", async (_cause, handlerName, arrangeFailure) => {
    const { services } = renderScreen(EditorWithForm);
    arrangeFailure(services.files);

    await saveOneBox();
    await emitImageEvent(handlerName);

    expect(
      await screen.findByText("still uncovered", { exact: false })
    ).toBeOnTheScreen();
    expect(onReplace).not.toHaveBeenCalled();
  });
});

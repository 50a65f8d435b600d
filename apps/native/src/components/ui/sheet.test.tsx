import { renderScreen } from "@test/render-screen";
import { act } from "@testing-library/react-native";
import { BackHandler, Platform, View } from "react-native";
import { confirmAction } from "./dialog";

describe("a sheet", () => {
  it("is dismissed by Android's back button", async () => {
    jest.replaceProperty(Platform, "OS", "android");
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    renderScreen(View);
    const onSettled = jest.fn();
    act(() => {
      confirmAction({
        icon: "trash-2",
        title: "Delete?",
        message: "",
        confirmLabel: "Delete",
      }).then(onSettled);
    });

    const [, pressBack] = addListener.mock.lastCall;
    await act(async () => pressBack());

    expect(onSettled).toHaveBeenCalledWith(false);
  });
});

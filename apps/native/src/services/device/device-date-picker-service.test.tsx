import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { renderScreen } from "@test/render-screen";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { deviceDatePickerService } from "./device-date-picker-service";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const IS_IOS = Platform.OS === "ios";
const DATE_REQUEST = { mode: "date", title: "Date", value: "2027-01-08" };
const TIME_REQUEST = { mode: "time", title: "Start", value: "09:00" };

async function openPicker(request) {
  renderScreen(() => null);
  let result: Promise<string | undefined>;
  await act(() => {
    result = deviceDatePickerService.pickValue(request);
    // An asynchronous act also covers the icon font's load.
    return Promise.resolve();
  });
  const [nativeProps] = (IS_IOS ? DateTimePicker : DateTimePickerAndroid.open)
    .mock.lastCall;
  return { result, nativeProps };
}

function confirmNativeValue(nativeProps, date: Date) {
  act(() => nativeProps.onValueChange({}, date));
  if (IS_IOS) {
    fireEvent.press(screen.getByRole("button", { name: "Done" }));
  }
}

describe("deviceDatePickerService", () => {
  it("shows a time in UTC", async () => {
    expect((await openPicker(TIME_REQUEST)).nativeProps).toMatchObject({
      timeZoneName: "UTC",
      value: new Date("2000-01-01T09:00:00Z"),
    });
  });

  it("resolves with the UTC wall clock of the picked time", async () => {
    const { result, nativeProps } = await openPicker(TIME_REQUEST);

    confirmNativeValue(nativeProps, new Date("2000-01-01T02:30:00Z"));

    expect(await result).toBe("02:30");
  });

  it.each([
    "00:30",
    "23:30",
  ])("resolves with the displayed date when its time is %s", async (time) => {
    const { result, nativeProps } = await openPicker(DATE_REQUEST);

    confirmNativeValue(nativeProps, new Date(`2027-03-14T${time}`));

    expect(await result).toBe("2027-03-14");
  });

  it("includes the whole of maximumDate in the range", async () => {
    const { nativeProps } = await openPicker({
      ...DATE_REQUEST,
      maximumDate: "2027-01-08",
    });

    expect(nativeProps.maximumDate).toEqual(
      new Date("2027-01-08T23:59:59.999")
    );
  });

  it("resolves with undefined when dismissed", async () => {
    const { result, nativeProps } = await openPicker(DATE_REQUEST);

    if (IS_IOS) {
      fireEvent.press(screen.getByRole("button", { name: "Close" }));
    } else {
      nativeProps.onDismiss();
    }

    expect(await result).toBeUndefined();
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import { deviceSecureStorage } from "./device-secure-storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after-first-unlock",
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe("deviceSecureStorage", () => {
  it("ignores a keychain item from an earlier installation", async () => {
    getItemAsync.mockResolvedValue("secret");
    await deviceSecureStorage.setItem("token", "secret");

    await AsyncStorage.clear();

    expect(await deviceSecureStorage.getItem("token")).toBeNull();
  });

  it.each([
    ["getItem", getItemAsync, ["token"]],
    ["setItem", setItemAsync, ["token", "secret"]],
    ["deleteItem", deleteItemAsync, ["token"]],
  ])("%s uses the keychain class that works on a locked phone", async (methodName, nativeFunction, parameters) => {
    await deviceSecureStorage.setItem("token", "earlier");

    await deviceSecureStorage[methodName](...parameters);

    expect(nativeFunction).toHaveBeenCalledWith(...parameters, {
      keychainAccessible: "after-first-unlock",
    });
  });
});

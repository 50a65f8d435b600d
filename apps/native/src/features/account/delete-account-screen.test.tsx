import { createErrorResponse, mockApi } from "@test/mock-api";
import { renderScreen } from "@test/render-screen";
import { screen, userEvent } from "@testing-library/react-native";
import { DeleteAccountScreen } from "./delete-account-screen";

describe("DeleteAccountScreen", () => {
  it("names only the password when the credentials are refused", async () => {
    mockApi({
      "POST /account/deletion": createErrorResponse(401, "invalid_credentials"),
    });
    renderScreen(DeleteAccountScreen);
    await userEvent.paste(screen.getByLabelText("Password"), "wrong password");

    await userEvent.press(
      screen.getByRole("button", { name: "Delete my account" })
    );
    await userEvent.press(
      await screen.findByRole("button", { name: "Delete for good" })
    );

    expect(
      await screen.findByText("That password isn’t right.")
    ).toBeOnTheScreen();
  });
});

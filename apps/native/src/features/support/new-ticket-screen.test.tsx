import { renderScreen } from "@test/render-screen";
import { fireEvent, screen } from "@testing-library/react-native";
import { NewTicketScreen } from "./new-ticket-screen";

describe("NewTicketScreen", () => {
  it("restores the type with the draft", () => {
    renderScreen(NewTicketScreen);
    fireEvent.changeText(screen.getByLabelText("Message"), "Add a search.");
    fireEvent.press(screen.getByRole("radio", { name: "Suggestion" }));
    screen.unmount();

    renderScreen(NewTicketScreen);

    expect(screen.getByRole("radio", { name: "Suggestion" })).toBeChecked();
  });
});

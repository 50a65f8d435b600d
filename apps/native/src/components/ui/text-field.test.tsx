import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { TextField } from "./text-field";

describe("TextField", () => {
  it("announces its error to a screen reader", () => {
    render(<TextField error="Enter your name." label="Name" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Enter your name."
    );
  });
});

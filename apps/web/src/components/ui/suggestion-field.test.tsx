import { render, screen } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { useForm } from "react-hook-form";
import { expect, it, vi } from "vitest";
import { Dialog } from "./dialog";
import { SuggestionField } from "./suggestion-field";

function ProcedureField() {
  const { control } = useForm({ defaultValues: { procedure: "" } });
  return (
    <SuggestionField
      control={control}
      label="Procedure"
      name="procedure"
      suggestions={[{ value: "Laparoscopy" }, { value: "Laparotomy" }]}
    />
  );
}

async function typeInDialog(keys: string, onClose = vi.fn()) {
  render(
    <Dialog onClose={onClose} title="New case">
      <ProcedureField />
    </Dialog>
  );
  await userEvent.keyboard(keys);
}

it("selects a suggestion with the arrow keys", async () => {
  await typeInDialog("l{ArrowDown}{ArrowDown}{Enter}");

  expect(screen.getByLabelText("Procedure")).toHaveValue("Laparotomy");
});

it("closes the suggestions instead of the dialog on Escape", async () => {
  const onClose = vi.fn();

  await typeInDialog("l{Escape}", onClose);

  expect(screen.getByLabelText("Suggestions")).not.toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

import { render, screen } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { expect, it, vi } from "vitest";
import { DialogHost } from "@/components/ui/dialog-host";
import { RefusalDialog } from "./decision-dialogs";
import type { VerificationReview } from "./review-queries";

// The dialog reads only the legal name.
const REVIEW = { request: { legalName: "Ada Eze" } } as VerificationReview;

function renderDialog() {
  const onClose = vi.fn();
  render(
    <>
      <RefusalDialog
        action="reject"
        isSubmitting={false}
        onClose={onClose}
        onSubmit={vi.fn()}
        review={REVIEW}
      />
      <DialogHost />
    </>
  );
  return { onClose };
}

function clickButton(name: string) {
  return userEvent.click(screen.getByRole("button", { name }));
}

it.each([
  ["Escape", () => userEvent.keyboard("{Escape}")],
  ["Cancel", () => clickButton("Cancel")],
])("asks before %s discards a typed reason", async (_name, closeDialog) => {
  const { onClose } = renderDialog();
  await userEvent.type(screen.getByLabelText("Reason"), "Blurred");

  await closeDialog();
  await clickButton("Keep editing");

  expect(onClose).not.toHaveBeenCalled();
});

it("closes without a question while the reason is empty", async () => {
  const { onClose } = renderDialog();

  await clickButton("Cancel");

  expect(onClose).toHaveBeenCalledOnce();
});

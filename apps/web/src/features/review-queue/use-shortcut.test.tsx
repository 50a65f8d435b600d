import { render, renderHook } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { expect, it, vi } from "vitest";
import { Dialog } from "@/components/ui/dialog";
import { useShortcut } from "./use-shortcut";

async function countActions(keys: string): Promise<number> {
  const runAction = vi.fn();
  renderHook(() => useShortcut("a", runAction));
  await userEvent.keyboard(keys);
  return runAction.mock.calls.length;
}

it("runs the action of its key", async () => {
  expect(await countActions("a")).toBe(1);
});

it("leaves Ctrl combinations to the browser", async () => {
  expect(await countActions("{Control>}a{/Control}")).toBe(0);
});

it("is off under a dialog", async () => {
  render(
    <Dialog onClose={vi.fn()} title="Approve?">
      Details
    </Dialog>
  );

  expect(await countActions("a")).toBe(0);
});

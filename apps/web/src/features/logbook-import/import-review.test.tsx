import { ApiError } from "@sutura/api/api-error";
import { QueryClientProvider } from "@tanstack/react-query";
import { render, screen } from "@testing-library/react";
import { userEvent } from "@testing-library/user-event";
import { expect, it, vi } from "vitest";
import { queryClient } from "@/lib/api/query-client";
import type { ImportOptions, ImportPreview } from "./import-requests";
import { ImportReview } from "./import-review";

const PREVIEW: ImportPreview = {
  sheetName: "Cases",
  sheetNames: ["Template", "Cases"],
  columns: [],
  counts: { newCount: 1, duplicateCount: 0, problemCount: 0 },
  dateOrder: "day_first",
  ambiguousDate: null,
  roles: [],
  outcomes: [],
  problems: [],
  examples: [],
};

const fetchPreview = vi.hoisted(() =>
  vi.fn<(file: File, options: ImportOptions) => Promise<ImportPreview>>()
);
vi.mock("./import-requests", () => ({ fetchPreview }));

function renderReview() {
  render(
    <QueryClientProvider client={queryClient}>
      <ImportReview file={new File([], "logbook.xlsx")} onClose={vi.fn()} />
    </QueryClientProvider>
  );
}

it("returns to the sheet picker after the chosen sheet is refused", async () => {
  fetchPreview.mockImplementation((_file, { sheetName }) =>
    sheetName === "Template"
      ? Promise.reject(new ApiError("logbook_empty", "sheet has no rows"))
      : Promise.resolve(PREVIEW)
  );
  renderReview();
  await userEvent.selectOptions(
    await screen.findByLabelText("Sheet"),
    "Template"
  );

  await userEvent.click(
    await screen.findByRole("button", { name: "Choose another sheet" })
  );

  expect(await screen.findByLabelText("Sheet")).toHaveValue("Cases");
});

it("skips the rows of an outcome that was matched before", async () => {
  fetchPreview.mockResolvedValue({
    ...PREVIEW,
    outcomes: [
      { text: "Guéri", rowCount: 1, outcome: null, isRecognized: false },
    ],
  });
  renderReview();
  const outcomeSelect = await screen.findByLabelText("Guéri");
  await userEvent.selectOptions(outcomeSelect, "Uncomplicated");

  await userEvent.selectOptions(outcomeSelect, "Skip these rows");

  expect(fetchPreview.mock.lastCall?.[1].outcomes).toEqual({});
});

import { describe, expect, it } from "vitest";
import { buildCaseFormSchema, getNewCaseValues } from "./cases";

const TODAY = "2027-01-08";

function parseValues(changes: object) {
  return buildCaseFormSchema(TODAY).safeParse({
    ...getNewCaseValues(TODAY),
    procedure: "Laparotomy",
    ...changes,
  });
}

describe("buildCaseFormSchema", () => {
  it("needs only the procedure of a new case", () => {
    expect(parseValues({}).success).toBe(true);
  });

  it.each([
    "k35.80",
    "O82",
    "S72001A",
  ])("accepts the diagnosis code %s", (diagnosisCode) => {
    expect(parseValues({ diagnosisCode }).success).toBe(true);
  });

  it.each([
    ["date", "2027-01-09"],
    ["date", "0027-01-08"],
    ["procedure", "  "],
    ["diagnosisCode", "appendicitis"],
    ["notes", "a".repeat(4001)],
  ])("refuses an invalid %s", (field, value) => {
    expect(parseValues({ [field]: value }).error?.issues[0]?.path).toEqual([
      field,
    ]);
  });
});

import { describe, expect, it } from "vitest";
import { suggestProcedures } from "./case-suggestions";

describe("suggestProcedures", () => {
  it.each([
    ["lap chol", "Laparoscopic cholecystectomy"],
    ["cesarean", "Caesarean section"],
    ["open appendectomy", "Open appendicectomy"],
    ["hartmann's", "Hartmann’s procedure"],
  ])("completes '%s' from the starter list", (text, expected) => {
    expect(suggestProcedures(text, [], 1)).toEqual([expected]);
  });

  it("puts the history first", () => {
    expect(suggestProcedures("hern", ["Cure de hernie"], 2)).toEqual([
      "Cure de hernie",
      "Inguinal hernia repair",
    ]);
  });

  it("keeps only the user's spelling of a starter procedure", () => {
    expect(suggestProcedures("caes sec", ["Cesarean Section"], 5)).toEqual([
      "Cesarean Section",
    ]);
  });
});

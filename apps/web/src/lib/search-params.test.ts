import { expect, it } from "vitest";
import { z } from "zod";
import {
  buildOptionalParam,
  localPathParamSchema,
  textParamSchema,
} from "./search-params";

it("treats an invalid parameter as absent", () => {
  expect(buildOptionalParam(z.enum(["asc"])).parse("up")).toBeUndefined();
});

it("reads a numeric parameter as text", () => {
  expect(textParamSchema.parse(1_234_567_893)).toBe("1234567893");
});

it.each([
  "//example.com",
  "/\\example.com",
  "https://example.com",
])("refuses %s as a local path", (path) => {
  expect(localPathParamSchema.parse(path)).toBeUndefined();
});

import { type RegisteredRouter, useNavigate } from "@tanstack/react-router";
import { z } from "zod";

type SearchParams = RegisteredRouter["state"]["location"]["search"];

/** An invalid value in a hand-edited URL counts as absent. */
export function buildOptionalParam<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined).optional();
}

/** The router parses `?q=123` as a number. */
export const textParamSchema = buildOptionalParam(z.coerce.string<string>());

/** A letter after the slash rules out URLs of other origins, such as //example.com. */
export const localPathParamSchema = buildOptionalParam(
  z.string().regex(/^\/[a-z]/)
);

/** The base of validateSearch for a page with a DataTable. */
export const pageSearchSchema = z.object({ cursor: textParamSchema });

/** Returns a function that merges filter or sort changes into the URL and returns to the first page. */
export function useUpdateFilters() {
  const navigate = useNavigate();
  return (changes: SearchParams) =>
    navigate({
      to: ".",
      search: (search) => ({ ...search, ...changes, cursor: undefined }),
      replace: true,
      resetScroll: false,
    });
}

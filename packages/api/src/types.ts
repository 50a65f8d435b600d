import type { components } from "./schema.gen";

export type Schemas = components["schemas"];

export type Page<Item> = Omit<Schemas["Page_PostResponse_"], "items"> & {
  items: Item[];
};

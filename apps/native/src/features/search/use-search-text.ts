import { toSearchQuery } from "@sutura/domain/search";
import { useState } from "react";
import { useDebouncedValue } from "@/lib/hooks/use-debounced-value";

/** The state of a search field. searchQuery is its debounced text, and empty while that is too short. */
export function useSearchText() {
  const [searchText, setSearchText] = useState("");
  const typedQuery = toSearchQuery(searchText);
  const debouncedQuery = useDebouncedValue(typedQuery);
  return {
    searchText,
    setSearchText,
    searchQuery: typedQuery && debouncedQuery,
    isTooShort: typedQuery === "",
  };
}

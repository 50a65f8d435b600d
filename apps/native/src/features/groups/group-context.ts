import { createContext } from "react";
import type { Group } from "./group-queries";

/** The group whose own screen is showing a post. Null in the feed and on other screens. */
export const GroupContext = createContext<Group | null>(null);

import { createContext } from "react";

export const IsAppLockedContext = createContext(false);

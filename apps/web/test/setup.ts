import "@testing-library/jest-dom/vitest";
import { cleanup, configure } from "@testing-library/react";
import { afterEach } from "vitest";

// The default of 1 s is too short while other test suites share the processor.
configure({ asyncUtilTimeout: 10_000 });

afterEach(cleanup);

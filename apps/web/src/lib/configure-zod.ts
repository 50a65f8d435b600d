import { z } from "zod";

// The content security policy forbids eval, which Zod probes for when it builds a schema.
z.config({ jitless: true });

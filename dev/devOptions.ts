import * as z from "zod";

import { SAMPLE_NAMES } from "./samples/createSample";

const devOptionsSchema = z.object({
  sample: z.enum(SAMPLE_NAMES).optional(),
  /** The number of entries, and of notes, in the "large" sample. */
  entryCount: z.coerce.number().int().positive().optional(),
  /** The local time at which the clock starts, such as 2027-03-17T15:24. */
  now: z.iso.datetime({ local: true }).optional(),
  theme: z.enum(["light", "dark"]).optional(),
  language: z.enum(["en", "fil"]).optional(),
  fontScale: z.coerce.number().min(0.5).max(3).optional(),
  notifications: z.enum(["granted", "denied"]).optional(),
  /** The operation that fails every time. */
  fail: z
    .enum(["open", "write", "disk", "print", "view", "render", "share", "directory", "schedule"])
    .optional(),
  /** The operation that never finishes, which holds a screen in its busy state. */
  stall: z.enum(["disk", "print"]).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

export function parseDevOptions(queryString: string): DevOptions {
  return devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}

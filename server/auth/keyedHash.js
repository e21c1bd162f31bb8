import { createHmac } from "node:crypto";

// For values that are few enough to guess: a copy of the database alone gives none of them away.
export function keyedHash({ authSecret }, text) {
  return createHmac("sha256", authSecret).update(text).digest("hex");
}

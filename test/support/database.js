import { randomBytes } from "node:crypto";
import { dropDatabase, ensureDatabase } from "../../dev/postgres.js";

// An empty database of its own, on the server in DATABASE_URL.
export async function createTestDatabase() {
  const name = `hearthstar_test_${randomBytes(6).toString("hex")}`;
  const url = await ensureDatabase(name);
  return { url, drop: () => dropDatabase(name) };
}

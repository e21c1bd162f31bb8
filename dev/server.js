// The API's development entry. run.js starts it, with a database ready in DATABASE_URL.
import { startLocalServer } from "./localServer.js";

await startLocalServer({
  databaseUrl: process.env.DATABASE_URL,
  port: process.env.PORT,
  // Null is every network, so that a phone can reach it.
  host: process.env.HOST ?? null,
  onMail: ({ to, code }) => console.log(`\nSign-in code for ${to}: ${code}\n`),
});

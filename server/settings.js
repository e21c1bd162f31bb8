import * as v from "valibot";

const REQUIRED = ["DATABASE_URL", "SMTP_URL", "MAIL_FROM", "AUTH_SECRET"];
const BAD_PORT = "PORT must be a number from 0 to 65535.";

function address(name, schemes) {
  const starts = schemes.map((scheme) => `${scheme}://`);
  return v.pipe(
    v.string(),
    v.check(
      (url) => starts.some((start) => url.startsWith(start)),
      `${name} must start with ${starts.join(" or ")}.`,
    ),
  );
}

// Express takes a count of proxies or their addresses. Its own `true` would believe any caller.
function readTrustProxy(value) {
  if (value === "true") return 1;
  if (value === "false") return 0;
  return /^\d+$/.test(value) ? Number(value) : value;
}

const environment = v.object({
  DATABASE_URL: address("DATABASE_URL", ["postgres", "postgresql"]),
  SMTP_URL: address("SMTP_URL", ["smtp", "smtps"]),
  MAIL_FROM: v.string(),
  AUTH_SECRET: v.string(),
  PORT: v.pipe(
    v.optional(v.string(), "3000"),
    v.digits(BAD_PORT),
    v.transform(Number),
    v.maxValue(65535, BAD_PORT),
  ),
  HOST: v.optional(v.string()),
  PUBLIC_URL: v.optional(address("PUBLIC_URL", ["http", "https"])),
  TRUST_PROXY: v.optional(v.string(), "false"),
});

export function readSettings(env) {
  const given = Object.fromEntries(
    Object.keys(environment.entries).map((name) => [
      name,
      String(env[name] ?? "").trim() || undefined,
    ]),
  );
  const missing = REQUIRED.filter((name) => !given[name]);
  if (missing.length > 0) {
    throw new Error(`Missing settings: ${missing.join(", ")}.`);
  }
  const { output, issues } = v.safeParse(environment, given);
  if (issues) {
    throw new Error(issues.map(({ message }) => message).join(" "));
  }
  return {
    databaseUrl: output.DATABASE_URL,
    smtpUrl: output.SMTP_URL,
    mailFrom: output.MAIL_FROM,
    authSecret: output.AUTH_SECRET,
    port: output.PORT,
    host: output.HOST,
    publicUrl: output.PUBLIC_URL?.replace(/\/+$/, "") ?? null,
    trustProxy: readTrustProxy(output.TRUST_PROXY),
  };
}

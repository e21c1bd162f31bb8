import which from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) {
  throw new Error(
    "Chromium is not on the PATH. Install it, or set CHROMIUM_PATH to its program.",
  );
}

export const chromiumOptions = {
  executablePath,
  args: ["--disable-gpu", "--disable-quic"],
};

import { basename, extname, resolve } from "node:path";
import { Router } from "express";
import serveCompressed from "express-static-gzip";

export const WEB_ROOT = resolve(import.meta.dirname, "../../dist");

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const ASSET_FOLDERS = /^\/(_expo|assets)\//;

function setHeaders(response, file) {
  response.setHeader(
    "Cache-Control",
    HASHED_NAME.test(basename(file))
      ? "public, max-age=31536000, immutable"
      : "no-cache",
  );
}

// The app's own router answers every path that does not name a file.
function toAppPage(request, _response, next) {
  const { path } = request;
  if (!extname(path) && !ASSET_FOLDERS.test(path)) request.url = "/index.html";
  next();
}

export function serveWebApp() {
  const files = serveCompressed(WEB_ROOT, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: { setHeaders, redirect: false, acceptRanges: false },
  });
  return Router().get("/{*path}", toAppPage, files);
}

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

function isNavigation({ headers }) {
  return headers.accept?.includes("text/html");
}

// The app's own router answers every page. A missing script or image stays a 404.
function toAppPage(request, _response, next) {
  const { path } = request;
  const wantsPage = !extname(path) || isNavigation(request);
  if (!wantsPage || ASSET_FOLDERS.test(path)) return next("route");
  request.url = "/index.html";
  next();
}

function sendGarbledLinkHome(error, request, response, next) {
  if (error instanceof URIError && isNavigation(request))
    response.redirect("/");
  else next(error);
}

export function serveWebApp() {
  const files = serveCompressed(WEB_ROOT, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: { setHeaders, redirect: false, acceptRanges: false },
  });
  return Router()
    .get("/{*path}", files, toAppPage, files)
    .use(sendGarbledLinkHome);
}

import { constants } from "node:zlib";
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { refusal } from "../rules/refusals.js";
import { apiRouter } from "./http/apiRouter.js";
import { answerError } from "./http/errors.js";
import { logRequests } from "./http/logging.js";
import { routes } from "./routes.js";
import { serveWebApp } from "./web/serveWebApp.js";

// Lists repeat themselves, so the lightest settings shrink them almost as well for far less memory.
const QUICK_COMPRESSION = {
  level: constants.Z_BEST_SPEED,
  memLevel: 5,
  chunkSize: 4096,
  brotli: {
    chunkSize: 4096,
    params: {
      [constants.BROTLI_PARAM_QUALITY]: 0,
      [constants.BROTLI_PARAM_LGWIN]: 16,
    },
  },
};

// Over plain HTTP, browsers reject some of helmet's defaults and one of them blanks the page.
function securityHeaders({ publicUrl }) {
  const secure = Boolean(publicUrl?.startsWith("https:"));
  return helmet({
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'"],
        imgSrc: ["'self'", "data:", "blob:"],
        // react-native-web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    strictTransportSecurity: secure && { includeSubDomains: false },
  });
}

function notFound() {
  throw refusal("not_found");
}

export function createApp(services, middleware) {
  const { settings, logger } = services;
  const app = express();
  app.disable("x-powered-by");
  app.disable("etag");
  app.set("trust proxy", settings.trustProxy);
  app.use(...middleware, logRequests(logger), securityHeaders(settings));
  app.use(
    "/api",
    compression(QUICK_COMPRESSION),
    apiRouter(routes, services),
    notFound,
  );
  app.use(serveWebApp(), notFound);
  app.use(answerError(logger));
  return app;
}

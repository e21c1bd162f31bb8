import { Router, json } from "express";
import * as v from "valibot";
import * as field from "../../rules/fields.js";
import { parseInput } from "../../rules/inputs.js";
import { MAX_BODY_KB } from "../../rules/limits.js";
import { refusal } from "../../rules/refusals.js";
import { PERSONAL } from "../../rules/spaces.js";
import { authenticate } from "../auth/sessions.js";
import { unreadableBody } from "./errors.js";

const pathIds = v.looseObject({
  id: v.optional(field.id),
  userId: v.optional(field.id),
  space: v.optional(v.union([field.id, v.literal(PERSONAL)])),
});

function readInput(route, request) {
  const path = v.safeParse(pathIds, request.params);
  if (!path.success) throw refusal("not_found");
  if (route.body && request.is("json") === false) throw unreadableBody();
  return {
    body: route.body && parseInput(route.body, request.body),
    query: route.query && parseInput(route.query, request.query),
    request,
    ...path.output,
  };
}

// `routes` maps "METHOD /pattern" to { handle, body, query, status, anonymous }. `body` and `query`
// are schemas. `handle(context, input)` gets the services with the signed-in `user`, then the
// path's values with the checked `body` and `query`. It answers the JSON, or nothing for a 204.
export function apiRouter(routes, services) {
  const router = Router();
  router.use((_request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });

  async function requireSession(request, response, next) {
    response.locals.user = await authenticate(services, request);
    next();
  }
  const readJson = json({ limit: `${MAX_BODY_KB}kb` });

  for (const [name, route] of Object.entries(routes)) {
    const [method, pattern] = name.split(" ");
    const steps = route.anonymous ? [] : [requireSession];
    if (method !== "GET") steps.push(readJson);
    router[method.toLowerCase()](pattern, steps, async (request, response) => {
      // New keys go before a spread on busy paths: after it, V8 makes a new shape for every object.
      const context = { user: response.locals.user, ...services };
      const answer = await route.handle(context, readInput(route, request));
      if (answer === undefined) response.status(204).end();
      else response.status(route.status ?? 200).json(answer);
    });
  }
  return router;
}

import { Refusal, invalidFields, refusal } from "../../rules/refusals.js";
import { isDatabaseAway } from "../database/connect.js";
import { describeError } from "./logging.js";

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return refusal("database_away");
  // Express raises these for a path or a body that it cannot read.
  if (error instanceof URIError) return refusal("not_found");
  if (error.status === 413) return refusal("too_large");
  if (error.status >= 400 && error.status < 500) return unreadableBody();
  return refusal("server_error");
}

export function unreadableBody() {
  return invalidFields({ body: "Send a JSON object." });
}

export function answerError(logger) {
  return (error, request, response, _next) => {
    const { status, code, message, fields } = toRefusal(error);
    if (status >= 500) {
      const facts = describeError(error.cause ?? error);
      const level = status === 503 ? "warn" : "error";
      logger[level]({ route: request.route?.path, ...facts }, code);
    }
    if (response.headersSent) return response.destroy();
    response.status(status).json({ error: { code, message, fields } });
  };
}

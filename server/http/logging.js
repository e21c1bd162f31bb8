// Logs hold a route's pattern and never its URL, which can carry an invite code.
export function logRequests(logger) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on("finish", () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          ms: Math.round(performance.now() - startedAt),
        },
        "request",
      );
    });
    next();
  };
}

// Leaves out the message, where databases and mail servers quote the values that they were sent.
export function describeError(error) {
  const { code, constraint, responseCode } = error?.parent ?? error ?? {};
  const frames = error?.stack?.replace(error.message, "").match(/^ +at .+/gm);
  return {
    error: {
      name: error?.name,
      code,
      constraint,
      responseCode,
      stack: frames?.map((frame) => frame.trim()),
    },
  };
}

// A `route` is written as in the API's docs, such as "POST /tasks/:id/completions".
export function isRequest(route) {
  const pattern = new RegExp(
    `^${route.replace(" ", " /api").replace(/:\w+/g, "[^/]+")}$`,
  );
  return (request) =>
    pattern.test(`${request.method()} ${new URL(request.url()).pathname}`);
}

// Answers a list that gets the body of each such request from now on.
export function recordRequests({ page }, route) {
  const bodies = [];
  page.on("request", (request) => {
    if (isRequest(route)(request)) bodies.push(request.postDataJSON());
  });
  return bodies;
}

// Like each fault below, answers a function that ends it.
async function intercept({ page }, route, handle) {
  let isActive = true;
  await page.route("**/api/**", (call) =>
    isActive && isRequest(route)(call.request())
      ? handle(call)
      : call.fallback(),
  );
  return () => {
    isActive = false;
  };
}

export function answerWithError(app, route, status = 500) {
  return intercept(app, route, (call) => call.fulfill({ status }));
}

// The server commits the write, and the app never hears of it.
export function loseReplies(app, route) {
  return intercept(app, route, async (call) => {
    await call.fetch();
    await call.abort();
  });
}

// Ending it sends the held requests on.
export async function holdRequests(app, route) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await intercept(app, route, (call) => released.then(() => call.fallback()));
  return release;
}

// Makes the server unreachable: while it lasts, every request loses its connection, waiting polls too.
export function createOutage() {
  const inFlight = new Set();
  let isDown = false;

  return {
    middleware(_request, response, next) {
      if (isDown) return response.destroy();
      inFlight.add(response);
      response.once("close", () => inFlight.delete(response));
      return next();
    },
    begin() {
      isDown = true;
      for (const response of inFlight) response.destroy();
    },
    end() {
      isDown = false;
    },
  };
}

import { once } from "node:events";
import { connect, createServer } from "node:net";

// A loopback relay to `targetUrl` that a test can break. It closes when the test ends.
export async function startProxy(test, targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = new Set();
  let fault = null;

  function forward(from, to, isReply) {
    sockets.add(from);
    from.on("data", (data) => {
      if (isReply && fault === "lostReplies") from.destroy();
      else if (fault !== "silent") to.write(data);
    });
    from.on("error", () => from.destroy());
    from.on("close", () => {
      sockets.delete(from);
      to.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (caller) => {
    if (fault === "cut") return caller.destroy();
    const callee = connect({ ...target, noDelay: true });
    forward(caller, callee, false);
    forward(callee, caller, true);
  });

  function cut() {
    fault = "cut";
    for (const socket of sockets) socket.destroy();
  }

  await once(server.listen(0, "127.0.0.1"), "listening");
  test.after(() => {
    cut();
    server.close();
  });
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    cut,
    goSilent: () => (fault = "silent"),
    loseReplies: () => (fault = "lostReplies"),
    mend: () => (fault = null),
  };
}

import { fork } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

// Runs an entry as a process of its own, and answers once it listens.
export async function startServerProcess({
  entry = "server/index.js",
  env,
  cwd,
}) {
  const child = fork(entry, { env, cwd, silent: true, execArgv: [] });
  const lines = createInterface({ input: child.stdout });
  const closed = once(child, "close");
  const output = [];
  lines.on("line", (line) => output.push(line));
  child.stderr.on("data", (text) => output.push(String(text).trim()));

  function nextLog(msg) {
    return new Promise((resolve, reject) => {
      lines.on("line", (line) => {
        if (line.includes(`"msg":"${msg}"`)) resolve(JSON.parse(line));
      });
      closed.then(([exitCode]) =>
        reject(Object.assign(new Error(output.join("\n")), { exitCode })),
      );
    });
  }

  const { port } = await nextLog("listening");
  return {
    url: `http://127.0.0.1:${port}`,
    output,
    nextLog,
    // Only clockedEntry.js listens for this.
    async setTime(moment) {
      child.send(moment);
      await once(child, "message");
    },
    // Answers the exit code.
    async stop(signal) {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

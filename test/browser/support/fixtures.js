import { test as base, expect } from "@playwright/test";
import { PERSONAL } from "../../../rules/spaces.js";
import { START } from "../../support/clock.js";
import { signedInState } from "../../support/deviceState.js";
import { makeGroup } from "../../support/groups.js";
import { signUp } from "../../support/people.js";
import { startTestServer } from "../../support/testServer.js";
import { appOn } from "./app.js";
import { createOutage } from "./outage.js";

// Chromium itself logs each refused or failed request, and the tests cause those on purpose.
function isOurComplaint(message) {
  if (!["error", "warning"].includes(message.type())) return false;
  const text = message.text();
  if (text.endsWith("blocked by Playwright")) return false;
  if (!text.startsWith("Failed to load resource")) return true;
  return !text.includes("net::") && !message.location().url.includes("/api/");
}

function noteComplaints(context, complaints) {
  context.on("weberror", (thrown) => complaints.push(String(thrown.error())));
  context.on("console", (message) => {
    if (isOurComplaint(message)) complaints.push(message.text());
  });
}

function personNamed(name) {
  return async ({ server }, provide) => provide(await signUp(server, name));
}

export const test = base.extend({
  outage: [createOutage(), { scope: "worker" }],

  workerServer: [
    async ({ outage }, provide) => {
      const server = await startTestServer({ middleware: [outage.middleware] });
      await provide(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  async server({ workerServer, outage }, provide) {
    outage.end();
    workerServer.clock.set(START);
    await workerServer.forgetRates();
    await provide(workerServer);
  },

  ann: personNamed("Ann"),
  ben: personNamed("Ben"),
  cat: personNamed("Cat"),

  // "Flat 3B", which Ann made and Ben joined.
  async flat({ ann, ben }, provide) {
    await provide(await makeGroup(ann, [ben]));
  },

  // Each call is a device of its own, signed in as `person` unless that is null.
  async open({ browser, server }, provide) {
    const contexts = [];
    const complaints = [];

    await provide(async (person, options = {}) => {
      const { path = "/", group, baseURL = server.url, ...device } = options;
      const activeSpaceId = group?.id ?? PERSONAL;
      const context = await browser.newContext({
        baseURL,
        storageState: person
          ? signedInState(baseURL, person, { activeSpaceId })
          : undefined,
        ...device,
      });
      contexts.push(context);
      noteComplaints(context, complaints);
      const page = await context.newPage();
      await page.goto(path);
      return appOn(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, "page errors and console warnings").toEqual([]);
  },
});

export { expect };

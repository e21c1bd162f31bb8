import { createApp } from "./app.js";
import { createRateLimits } from "./auth/rateLimits.js";
import { startChangeFeed } from "./changes/feed.js";
import { connect } from "./database/connect.js";
import { migrate } from "./database/migrate.js";
import { startHousekeeping, sweep } from "./housekeeping.js";
import { listen } from "./http/listen.js";
import { createPushSender } from "./notices/delivery.js";
import { routes } from "./routes.js";

// Migrates, then serves. `clock` is { now }, `mailer` is { send }, and `push` is an optional PushService.
export async function startServer({
  settings,
  clock,
  mailer,
  push,
  logger,
  middleware = [],
}) {
  await migrate(settings.databaseUrl);
  const sequelize = connect(settings.databaseUrl);
  const feed = startChangeFeed({ settings, clock, logger });
  const services = {
    settings,
    clock,
    mailer,
    logger,
    sequelize,
    feed,
    models: sequelize.models,
    rateLimits: createRateLimits({ sequelize, settings }),
    sendPush: createPushSender(push, logger),
  };

  let listener, stopHousekeeping, closing;
  async function close() {
    feed.releaseWatchers();
    await Promise.all([listener?.close(), stopHousekeeping?.()]);
    await feed.close();
    await sequelize.close();
  }

  try {
    listener = await listen(createApp(services, middleware), settings);
    stopHousekeeping = await startHousekeeping(services);
  } catch (error) {
    await close();
    throw error;
  }

  return {
    url: listener.url,
    port: listener.port,
    sequelize,
    routes: Object.keys(routes),
    sweep: () => sweep(services),
    close: () => (closing ??= close()),
  };
}

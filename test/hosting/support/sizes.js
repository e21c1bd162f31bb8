// `npm run test:full` sets TEST_SIZE.
export const SIZES =
  process.env.TEST_SIZE === "full"
    ? { badRequests: 10_000, contests: 1000, races: 50, kills: 20 }
    : { badRequests: 800, contests: 60, races: 8, kills: 3 };

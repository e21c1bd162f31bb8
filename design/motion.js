export const durations = { brief: 120, sheet: 220, flight: 300 };

// A phone build carries its own code, so only the browser has something to keep.
export function keepAppOffline() {}

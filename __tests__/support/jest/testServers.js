/** The origins of the loopback servers that the running test started. `fetch` reaches nothing else. */
export const testServers = new Set();

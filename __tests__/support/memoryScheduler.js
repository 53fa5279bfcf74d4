/** The in-memory `ReminderScheduler`. It records its calls, and outlives the wallets that it is handed to. */
export function createMemoryScheduler(permission = 'granted') {
  const waiting = new Map();
  const scheduler = {
    permission,
    calls: [],
    waiting,

    async schedule(documentId, fireAt, wording) {
      scheduler.calls.push(['schedule', documentId, fireAt]);
      if (scheduler.permission !== 'granted') {
        return null;
      }
      const id = `notification-${documentId}`;
      waiting.set(id, { documentId, fireAt, ...wording });
      return id;
    },
    async cancel(id) {
      scheduler.calls.push(['cancel', id]);
      waiting.delete(id);
    },
    async pending() {
      waiting.forEach(
        ({ fireAt }, id) => fireAt <= Date.now() && waiting.delete(id),
      );
      return [...waiting.keys()];
    },
    permissionState: async () => scheduler.permission,
    async requestPermission() {
      scheduler.calls.push(['requestPermission']);
    },
    openSettings: null,
    firesWhenClosed: true,
    onTap: () => () => {},
  };
  return scheduler;
}

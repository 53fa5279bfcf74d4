export const persistStorage = (): Promise<boolean> =>
  navigator.storage.persist();

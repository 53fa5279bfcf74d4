// Chromium never answers `createSyncAccessHandle` if the file's handle is garbage-collected meanwhile.
// Wrapping the method also covers SQLite's own calls, where a hang would keep the wallet shut.
const opening = new Set<FileSystemFileHandle>();
const { createSyncAccessHandle } = FileSystemFileHandle.prototype;

FileSystemFileHandle.prototype.createSyncAccessHandle = function (...options) {
  opening.add(this);
  return createSyncAccessHandle
    .apply(this, options)
    .finally(() => opening.delete(this));
};

export {};

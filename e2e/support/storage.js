/** The names in `documents`, `staging` or `outbox`, read from the browser's disk behind the app's back. */
function filesIn(page, area) {
  return page.evaluate(async name => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle(name);
    return (await Array.fromAsync(folder.keys())).sort();
  }, area);
}

/** Removes every stored file and leaves the records. */
async function loseStoredFiles(page) {
  await page.evaluate(async names => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('documents');
    await Promise.all(names.map(name => folder.removeEntry(name)));
  }, await filesIn(page, 'documents'));
}

/** Leaves a stored file without its bytes. */
function emptyStoredFile(page, name) {
  return page.evaluate(async fileName => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('documents');
    const handle = await folder.getFileHandle(fileName);
    await (await handle.createWritable()).close();
  }, name);
}

/** Leaves the app `spareBytes` of disk beyond what it uses now. Gives a function that lifts the limit. */
async function limitDisk(page, spareBytes) {
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await session.send('Storage.getUsageAndQuota', { origin });
  await session.send('Storage.overrideQuotaForOrigin', {
    origin,
    quotaSize: usage + spareBytes,
  });
  return () => session.send('Storage.overrideQuotaForOrigin', { origin });
}

/** Waits until the service worker holds the whole app. Needs `serviceWorkers: 'allow'`. */
function offlineCopyStored(page) {
  return page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    { timeout: 60_000 },
  );
}

/** Makes the disk under SQLite refuse writes after `allowed` more. Gives a function that mends it. */
async function breakDatabaseWrites(page, allowed = 0) {
  const worker = page
    .workers()
    .find(candidate => candidate.url().includes('sql.worker'));
  await worker.evaluate(left => {
    const { prototype } = globalThis.FileSystemSyncAccessHandle;
    const { write } = prototype;
    globalThis.mendDisk = () => {
      prototype.write = write;
    };
    prototype.write = function (...args) {
      if (left-- <= 0) {
        throw new globalThis.DOMException('Disk full', 'QuotaExceededError');
      }
      return write.apply(this, args);
    };
  }, allowed);
  return () => worker.evaluate(() => globalThis.mendDisk());
}

module.exports = {
  breakDatabaseWrites,
  emptyStoredFile,
  filesIn,
  limitDisk,
  loseStoredFiles,
  offlineCopyStored,
};

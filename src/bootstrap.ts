import { connect, readContents } from './database';
import { createServices, type Services } from './services';
import { selectReminderWallet } from './store/selectors/reminders';
import { changeCommitted } from './store/slices/records';
import { deviceStateChanged } from './store/slices/deviceState';
import { createWalletStore, type WalletStore } from './store/store';
import type { Device } from './types/device';

export type Wallet = { services: Services; store: WalletStore; close(): void };

/** Sizes cost far more than the listing that a start waits for, so Home is drawn first. */
const AFTER_START_MS = 1000;

/** Joins device, database, services and store. When it rejects, no stored file has been touched. */
export async function openWallet(
  device: Device,
  report: (error: unknown) => void = () => undefined,
): Promise<Wallet> {
  const database = await connect(await device.openDatabase());
  const contents = await database.read(from => readContents(from, 'shown'));
  const context = { device, database, report };
  const services = createServices(context, contents.settings);
  const { documentFiles, today, disclaimer, lock, reminders } = services;

  await documentFiles.loadDamaged();
  // Neither is needed to read the wallet, so a full disk does not keep it shut.
  await device.files.prepare().catch(report);
  await documentFiles.sweep().catch(report);
  const [disclaimerAccepted] = await Promise.all([
    disclaimer.isAccepted(),
    documentFiles.checkAll(),
  ]);

  const { date, timeZone } = today.current();
  const store = createWalletStore(contents, {
    today: date,
    timeZone,
    storedFiles: documentFiles.present(),
    disclaimerAccepted,
    lock: lock.current(),
    reminders: reminders.current(),
  });

  const sizeCheck = setTimeout(
    () => documentFiles.checkSizes(contents.documents).catch(report),
    AFTER_START_MS,
  );
  const stops = [
    database.onCommit(change => store.dispatch(changeCommitted(change))),
    documentFiles.onPresenceChange(storedFiles =>
      store.dispatch(deviceStateChanged({ storedFiles })),
    ),
    today.onChange(day =>
      store.dispatch(
        deviceStateChanged({ today: day.date, timeZone: day.timeZone }),
      ),
    ),
    lock.onChange(state => store.dispatch(deviceStateChanged({ lock: state }))),
    reminders.onChange(state =>
      store.dispatch(deviceStateChanged({ reminders: state })),
    ),
    today.start(),
    lock.start(),
    reminders.start(() => selectReminderWallet(store.getState())),
    () => clearTimeout(sizeCheck),
    device.lifecycle.onChange(
      presence =>
        presence === 'active' && documentFiles.checkAll().catch(report),
    ),
  ];

  return { services, store, close: () => stops.forEach(stop => stop()) };
}

import { connect, readContents } from './database';
import { createServices, type Services } from './services';
import { checkSizesSoon } from './services/sizeCheck';
import { changeCommitted } from './store/slices/records';
import { observed } from './store/slices/surroundings';
import { createWalletStore, type WalletStore } from './store/store';
import type { Device } from './types/device';

export type Wallet = { services: Services; store: WalletStore; close(): void };

/** Joins device, database, services and store. When it rejects, no stored file has been touched. */
export async function openWallet(
  device: Device,
  report: (error: unknown) => void = () => undefined,
): Promise<Wallet> {
  const database = await connect(await device.openDatabase());
  const contents = await database.read(from => readContents(from, 'shown'));
  const context = { device, database, report };
  const services = createServices(context, contents.settings);
  const { vault, today, disclaimer, lock, reminders } = services;

  // Neither is needed to read the wallet, so a full disk does not keep it shut.
  await device.files.prepare().catch(report);
  await vault.sweep().catch(report);
  const [disclaimerAccepted] = await Promise.all([
    disclaimer.isAccepted(),
    vault.checkAll(),
  ]);

  const { date, timeZone } = today.current();
  const store = createWalletStore(contents, {
    today: date,
    timeZone,
    storedFiles: vault.present(),
    disclaimerAccepted,
    lock: lock.current(),
    reminders: reminders.current(),
  });

  const stops = [
    database.onCommit(change => store.dispatch(changeCommitted(change))),
    vault.onPresenceChange(storedFiles =>
      store.dispatch(observed({ storedFiles })),
    ),
    today.onChange(day =>
      store.dispatch(observed({ today: day.date, timeZone: day.timeZone })),
    ),
    lock.onChange(state => store.dispatch(observed({ lock: state }))),
    reminders.onChange(state => store.dispatch(observed({ reminders: state }))),
    today.follow(),
    lock.follow(),
    reminders.follow(),
    checkSizesSoon(context, vault, contents.documents),
    device.lifecycle.onChange(
      presence => presence === 'active' && vault.checkAll().catch(report),
    ),
  ];

  return { services, store, close: () => stops.forEach(stop => stop()) };
}

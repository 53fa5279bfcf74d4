import type { Device } from '../types/device';
import { clock } from './clock';
import { diagnostics } from './diagnostics';
import { display } from './display';
import { files } from './files';
import { flags } from './flags';
import { newId } from './ids';
import { lifecycle } from './lifecycle';
import { ownerCheck } from './ownerCheck';
import { persistStorage } from './persistence';
import { pickers } from './pickers';
import { scheduler } from './scheduler';
import { sharer } from './sharer';
import { openDatabase } from './sql';

/** The browser's build takes the `.web.ts` twin of each adapter that has one. */
export const device: Device = {
  openDatabase,
  persistStorage,
  files,
  pickers,
  sharer,
  flags,
  clock,
  lifecycle,
  ownerCheck,
  display,
  scheduler,
  diagnostics,
  newId,
};

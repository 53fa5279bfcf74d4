import type { Device } from '../types/device';
import { clock } from './clock';
import { files } from './files';
import { flags } from './flags';
import { newId } from './ids';
import { lifecycle } from './lifecycle';
import { pickers } from './pickers';
import { sharer } from './sharer';
import { openDatabase } from './sql';

/** The browser's build takes the `.web.ts` twin of each adapter that has one. */
export const device: Device = {
  openDatabase,
  files,
  pickers,
  sharer,
  flags,
  clock,
  lifecycle,
  newId,
};

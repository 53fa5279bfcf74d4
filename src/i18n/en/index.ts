import { backup } from './backup';
import { checklist } from './checklist';
import { common } from './common';
import { control } from './control';
import { document } from './document';
import { drone } from './drone';
import { errors } from './errors';
import { home } from './home';
import { lock } from './lock';
import { operator } from './operator';
import { recovery } from './recovery';
import { reminder } from './reminder';
import { settings } from './settings';
import { status } from './status';
import { viewer } from './viewer';

export const en = {
  backup,
  checklist,
  common,
  control,
  document,
  drone,
  errors,
  home,
  lock,
  operator,
  recovery,
  reminder,
  settings,
  status,
  viewer,
} as const;

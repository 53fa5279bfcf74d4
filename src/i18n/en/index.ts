import { common } from './common';
import { document } from './document';
import { drone } from './drone';
import { errors } from './errors';
import { home } from './home';
import { status } from './status';
import { viewer } from './viewer';

export const en = {
  common,
  document,
  drone,
  errors,
  home,
  status,
  viewer,
} as const;

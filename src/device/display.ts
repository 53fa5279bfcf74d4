import type { Display } from '../types/inspection';

export const display: Display = {};

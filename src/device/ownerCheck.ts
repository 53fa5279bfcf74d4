import type { OwnerCheck } from '../types/inspection';

export const ownerCheck: OwnerCheck = {};

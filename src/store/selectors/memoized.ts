import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/** Remembers the last result only. The default keeps one for every set of inputs that is still alive. */
export const memoized = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

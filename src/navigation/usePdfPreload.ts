/** The phone's renderer is native, and has nothing to start beforehand. */
export function usePdfPreload(): void {}

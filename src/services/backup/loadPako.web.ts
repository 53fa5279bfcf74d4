/** A script of its own, fetched on first use. */
export const loadPako = () => import('pako');

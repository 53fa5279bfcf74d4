/** A phone never erases an app's files to make room. */
export const persistStorage = async (): Promise<boolean> => true;

/** A phone's screen reader moves its own focus. */
export const useFocusReturn: (covered: boolean) => void = () => undefined;

/** A phone has no address bar to put right. */
export const rememberAddress = (): (() => void) => () => {};

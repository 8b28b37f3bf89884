/** On a phone, one process owns the store. */
export const onOtherWriter: (listener: () => void) => void = () => {};

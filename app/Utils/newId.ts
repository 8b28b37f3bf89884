const randomPart = () => Math.random().toString(36).slice(2, 9);

/** Ids need only differ from each other on one device; they guard nothing. */
export const newId = (): string => randomPart() + randomPart();

// A browser has no documents folder, and its storage is not emptied silently.
export const readSafetyCopy: () => string | undefined = () => undefined;
export const readUnfinishedCopy = readSafetyCopy;
export const writeSafetyCopy: (text: string) => void = () => undefined;

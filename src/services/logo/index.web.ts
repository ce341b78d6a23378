// A browser has no files, so the data URI is its own name and is stored with the shop profile.

export const keepLogo = (dataUri: string): string => dataUri;

export const readLogo = async (name: string | null): Promise<string | null> => name;

export function discardLogosExcept(): void {}

import type { IncomingFile } from './large-file';

/** For a browser, and for Node. */
export const incomingBlob = (blob: Blob): IncomingFile => ({
  size: blob.size,
  read: async (start, length) => new Uint8Array(await blob.slice(start, start + length).arrayBuffer()),
  decode: async (bytes) => new TextDecoder().decode(bytes),
});

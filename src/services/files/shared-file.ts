export interface SharedFile {
  /** With its extension. Pass users' text through `portableFileName` first. */
  name: string;
  mimeType: string;
  content: Uint8Array | string;
}

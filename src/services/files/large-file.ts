// A shop's backup is tens of megabytes, so it is written and read in parts.

export interface OutgoingFile {
  append(text: string): void;
  /** Opens the share sheet. */
  share(): Promise<void>;
}

export interface IncomingFile {
  size: number;
  /** Fewer bytes at the end of the file. */
  read(start: number, length: number): Promise<Uint8Array>;
  /** From UTF-8. */
  decode(bytes: Uint8Array): Promise<string>;
}

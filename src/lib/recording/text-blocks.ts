import { Inflate } from 'pako';
import { RecordingError } from './recording-error';

/** More than the longest run takes at 1000 Hz. */
export const LARGEST_FILE_BYTES = 200e6;
export const TOO_LARGE = `The file holds over ${LARGEST_FILE_BYTES / 1e6} MB, more than any recording.`;

const BLOCK_BYTES = 65_536;

function forEachPiece(bytes: Uint8Array, onPiece: (piece: Uint8Array) => void): void {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) {
    if (bytes.length > LARGEST_FILE_BYTES) throw new RecordingError(TOO_LARGE);
    for (let at = 0; at < bytes.length; at += BLOCK_BYTES) onPiece(bytes.subarray(at, at + BLOCK_BYTES));
    return;
  }
  let unpackedBytes = 0;
  const gzip = new Inflate({ chunkSize: BLOCK_BYTES });
  gzip.onData = (piece) => {
    unpackedBytes += piece.length;
    if (unpackedBytes > LARGEST_FILE_BYTES) throw new RecordingError(TOO_LARGE);
    onPiece(piece);
  };
  if (!gzip.push(bytes, true))
    throw new RecordingError(`The gzip file is damaged or cut short (${gzip.msg}).`);
}

/**
 * Gives a file's text, gzipped or not, in blocks that end at a line's end, so that a bad file is refused before
 * the rest of it is unpacked. Only the last block, or one that is all one line, ends otherwise.
 */
export function forEachTextBlock(bytes: Uint8Array, onBlock: (text: string) => void): void {
  const decoder = new TextDecoder();
  let pending = '';
  const give = (length: number): void => {
    onBlock(pending.slice(0, length).replace(/\r\n?/g, '\n'));
    pending = pending.slice(length);
  };
  forEachPiece(bytes, (piece) => {
    pending += decoder.decode(piece, { stream: true });
    if (pending.length < BLOCK_BYTES) return;
    // A carriage return at the very end may be half of a Windows line end.
    const lineEnd = Math.max(pending.lastIndexOf('\n'), pending.lastIndexOf('\r', pending.length - 2));
    give(lineEnd + 1 || pending.length);
  });
  give(pending.length);
}

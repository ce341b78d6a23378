/** A file that is not a usable recording. The message is for the user. */
export class RecordingError extends Error {}

import type { FileContent } from '../files/upload';

export interface Transcriber {
  /** The words in a JPEG, or none for a blank page. Refuses words that it cannot make out. */
  transcribePicture(picture: Buffer, signal: AbortSignal): Promise<string>;
  transcribeSpeech(recording: FileContent, signal: AbortSignal): Promise<string>;
}

export type PhotoSource = 'camera' | 'library' | 'file';

/** `attachments` are photos and PDFs. A `spreadsheet` is CSV or Excel, and is picked from `file`. */
export type FileKind = 'photos' | 'attachments' | 'spreadsheet';

export interface PickedFile {
  name: string;
  /** For showing it before it is uploaded. */
  uri: string;
  content: Blob | { uri: string; name: string; type: string };
  /** Removes the app's temporary copy, never the person's original. */
  release: () => void;
}

/** Backing out of the picker picks nothing. */
export type Picked = PickedFile[] | 'denied';

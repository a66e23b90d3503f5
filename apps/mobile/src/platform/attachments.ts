export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The file to send or to create. */
  path: string;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

export interface TransferResponse {
  statusCode: number;
  /** Empty after a successful download. */
  body: string;
}

/** Streams outside JavaScript. Rejects at once on an abort, and if no whole response arrives. */
export interface FileTransfer {
  uploadFile: (request: TransferRequest) => Promise<TransferResponse>;
  downloadFile: (request: TransferRequest) => Promise<TransferResponse>;
}

export type FileSource = 'documents' | 'photos';

export interface PickedFile {
  source: FileSource;
  name: string;
  mime: string | null;
  /** Null if the file's provider does not know it. */
  sizeBytes: number | null;
  /** Creates the file `path` with the contents. Call it at most once. */
  importFile: (path: string) => Promise<void>;
  /** Deletes the plaintext copies that the picker made. */
  deleteCopies: () => Promise<void>;
}

export interface FilePicker {
  /** Resolves null if the user cancels. */
  pickFile: (source: FileSource) => Promise<PickedFile | null>;
}

/** Hands a file to the system. Each method resolves when the file is no longer needed. */
export interface FileExporter {
  /** The extension of `path` selects the viewer. */
  viewFile: (path: string) => Promise<'viewed' | 'noViewer'>;
  saveFile: (path: string) => Promise<'saved' | 'cancelled'>;
}

export interface PhotoEncoding {
  sourcePath: string;
  outputPath: string;
  format: 'jpeg' | 'png';
  /** A photo with more pixels is scaled down. */
  maxPixelCount: number;
}

export interface PhotoEncoder {
  /** Writes the photo's pixels upright and without metadata, and resolves their size. */
  encodePhoto: (encoding: PhotoEncoding) => Promise<{ width: number; height: number }>;
}

export interface RecordingRequest {
  path: string;
  signal: AbortSignal;
  /** Called about 10 times a second. `levelDb` is relative to full scale, so at most 0. */
  onSample: (sample: { durationMs: number; levelDb: number }) => void;
}

export interface PlaybackRequest {
  path: string;
  signal: AbortSignal;
  startPositionMs: number;
  onPosition: (positionMs: number) => void;
}

/** Takes the audio session, so run one operation at a time, and none during a call. */
export interface VoiceAudio {
  /** Records MPEG-4 audio until `signal` aborts, and resolves when the file is complete. */
  recordAudio: (request: RecordingRequest) => Promise<void>;
  /** Resolves at the end of the file, or when `signal` aborts. */
  playAudio: (request: PlaybackRequest) => Promise<void>;
}

export interface AttachmentAdapters {
  readonly fileTransfer: FileTransfer;
  readonly filePicker: FilePicker;
  readonly fileExporter: FileExporter;
  readonly photoEncoder: PhotoEncoder;
  readonly voiceAudio: VoiceAudio;
}

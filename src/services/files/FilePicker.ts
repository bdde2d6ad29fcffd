import type { ByteSource } from '../../domain/transfer/ByteSource';

export interface PickedFile extends ByteSource {
  name: string;
}

export interface FilePicker {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

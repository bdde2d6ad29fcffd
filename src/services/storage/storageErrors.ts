import { SCHEMA_VERSION } from '../../domain/records';

export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(cause: unknown) {
    super('key-value storage rejected a write', { cause });
  }
}

export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';

  constructor(storedVersion: number) {
    super(`schemaVersion must be at most ${SCHEMA_VERSION}, found ${storedVersion}`);
  }
}

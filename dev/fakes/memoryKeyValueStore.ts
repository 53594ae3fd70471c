import type { KeyValueStore } from '../../src/services/keyValueStore';

/** Android stores a larger value, then fails every read of it. */
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

interface WriteRejection {
  /** Number of writes that succeed before the first rejection. Default 0. */
  afterWriteCount?: number;
  /** Like iOS, applies each rejected write anyway. Default false. */
  keepsRejectedValue?: boolean;
}

export interface MemoryKeyValueStore extends KeyValueStore {
  /** The stored values, for a test to inspect or to damage. */
  values: Map<string, string>;
  /** Makes `setItem` and `removeItem` reject until `acceptWrites` is called. */
  rejectWrites(rejection?: WriteRejection): void;
  acceptWrites(): void;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;
  let appliesRejectedWrites = false;

  function writeKey(key: string, applyWrite: () => void): void {
    const isRejected = remainingWriteCount === 0;
    if (!isRejected || appliesRejectedWrites) {
      applyWrite();
    }
    if (isRejected) {
      throw new Error(`write of key ${key} failed: database or disk is full`);
    }
    remainingWriteCount -= 1;
  }

  return {
    values,
    rejectWrites({ afterWriteCount = 0, keepsRejectedValue = false } = {}) {
      remainingWriteCount = afterWriteCount;
      appliesRejectedWrites = keepsRejectedValue;
    },
    acceptWrites() {
      remainingWriteCount = Infinity;
    },
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
        throw new Error(`value of key ${key} exceeds ${MAX_READABLE_VALUE_BYTES} bytes`);
      }
      return value;
    },
    async setItem(key, value) {
      writeKey(key, () => values.set(key, value));
    },
    async removeItem(key) {
      writeKey(key, () => values.delete(key));
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}

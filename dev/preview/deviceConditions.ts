import { Dimensions } from 'react-native';

import type { FileStore } from '../../src/services/fileStore';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { DeviceConditions } from './previewControls';

export function createDefaultConditions(): DeviceConditions {
  return {
    isPermissionDenied: false,
    rejectsWrites: false,
    rejectsListings: false,
    writeDelayMs: 0,
    readDelayMs: 0,
    availableBytes: null,
    fontScale: 1,
    clockOffsetMs: 0,
  };
}

const DELAY_POLL_INTERVAL_MS = 20;

/** Polls `getDelayMs`, so that resetting a delay also releases the calls that are waiting. */
async function waitForDelay(getDelayMs: () => number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < getDelayMs(); elapsedMs += DELAY_POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, DELAY_POLL_INTERVAL_MS));
  }
}

function wrapWrite<Arguments extends unknown[], Result>(
  write: (...writeArguments: Arguments) => Promise<Result>,
  conditions: DeviceConditions,
): (...writeArguments: Arguments) => Promise<Result> {
  return async (...writeArguments) => {
    await waitForDelay(() => conditions.writeDelayMs);
    if (conditions.rejectsWrites) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    return write(...writeArguments);
  };
}

function wrapListing<Arguments extends unknown[], Result>(
  list: (...listArguments: Arguments) => Promise<Result>,
  conditions: DeviceConditions,
): (...listArguments: Arguments) => Promise<Result> {
  return async (...listArguments) => {
    if (conditions.rejectsListings) {
      throw new Error('listing failed: EIO (Input/output error)');
    }
    return list(...listArguments);
  };
}

export function wrapKeyValueStore(
  store: KeyValueStore,
  conditions: DeviceConditions,
): KeyValueStore {
  return {
    ...store,
    getAllKeys: wrapListing(store.getAllKeys, conditions),
    setItem: wrapWrite(store.setItem, conditions),
    async getItem(key) {
      await waitForDelay(() => conditions.readDelayMs);
      return store.getItem(key);
    },
  };
}

export function wrapFileStore(store: FileStore, conditions: DeviceConditions): FileStore {
  return {
    ...store,
    listNames: wrapListing(store.listNames, conditions),
    writeText: wrapWrite(store.writeText, conditions),
    openForWriting: wrapWrite(store.openForWriting, conditions),
    copyFromUri: wrapWrite(store.copyFromUri, conditions),
    getAvailableBytes: async () => conditions.availableBytes,
  };
}

/** react-native-web reports a `fontScale` of 1, and creates new dimensions on each resize. */
export function reportFontScale(fontScale: number): void {
  function setFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}

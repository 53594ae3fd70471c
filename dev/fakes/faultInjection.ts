import type { FileStore } from '../../src/services/fileStore';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Services } from '../../src/services/services';

/**
 * - `rejection`: one call rejects.
 * - `lasting rejection`: that call and every later one reject.
 * - `applied rejection`: the same, but as on iOS, each key-value write takes effect anyway.
 * - `process death`: that call and every later one never settle.
 *
 * In each case, a `writeText` that the fault starts at leaves half of its text in the file.
 */
export const FAULT_KINDS = [
  'rejection',
  'lasting rejection',
  'applied rejection',
  'process death',
] as const;

type FaultKind = (typeof FAULT_KINDS)[number];
type Outcome = 'resolved' | 'rejected' | 'killed';

interface FaultRun<Device> {
  /** The device as the fault left it. It works normally again, as after a restart. */
  services: Device;
  outcome: Outcome;
  /** The call that the fault started at, for example "3: setItem world:world-1". */
  faultedCall: string;
}

type Interceptor = <Result>(
  callName: string,
  call: () => Promise<Result>,
  partialCall?: () => Promise<void>,
) => Promise<Result>;

function interceptKeyValueStore(store: KeyValueStore, intercept: Interceptor): KeyValueStore {
  return {
    getItem: (key) => intercept(`getItem ${key}`, () => store.getItem(key)),
    setItem: (key, value) => intercept(`setItem ${key}`, () => store.setItem(key, value)),
    removeItem: (key) => intercept(`removeItem ${key}`, () => store.removeItem(key)),
    getAllKeys: () => intercept('getAllKeys', () => store.getAllKeys()),
  };
}

function interceptFileStore(files: FileStore, intercept: Interceptor): FileStore {
  return {
    getUri: (path) => files.getUri(path),
    getAvailableBytes: () => intercept('getAvailableBytes', () => files.getAvailableBytes()),
    getSize: (path) => intercept(`getSize ${path}`, () => files.getSize(path)),
    listNames: (path) => intercept(`listNames ${path}`, () => files.listNames(path)),
    readText: (path) => intercept(`readText ${path}`, () => files.readText(path)),
    readBase64: (path) => intercept(`readBase64 ${path}`, () => files.readBase64(path)),
    copyFromUri: (uri, path) =>
      intercept(`copyFromUri ${path}`, () => files.copyFromUri(uri, path)),
    move: (source, target) => intercept(`move ${target}`, () => files.move(source, target)),
    remove: (path) => intercept(`remove ${path}`, () => files.remove(path)),
    writeText: (path, text) =>
      intercept(
        `writeText ${path}`,
        () => files.writeText(path, text),
        () => files.writeText(path, text.slice(0, text.length / 2)),
      ),
    async openForReading(path) {
      const handle = await intercept(`openForReading ${path}`, () => files.openForReading(path));
      return {
        size: handle.size,
        read: (offset, length) => intercept(`read ${path}`, () => handle.read(offset, length)),
        close: () => intercept(`close ${path}`, () => handle.close()),
      };
    },
    async openForWriting(path) {
      const handle = await intercept(`openForWriting ${path}`, () => files.openForWriting(path));
      return {
        write: (bytes) => intercept(`write ${path}`, () => handle.write(bytes)),
        close: () => intercept(`close ${path}`, () => handle.close()),
      };
    },
  };
}

/** Resolves to null if `operation` succeeds before it makes the call at `faultIndex`. */
function runWithFault<Device extends Services>(
  services: Device,
  kind: FaultKind,
  faultIndex: number,
  operation: (services: Services) => Promise<unknown>,
): Promise<FaultRun<Device> | null> {
  return new Promise((resolve, reject) => {
    let callCount = 0;
    let faultedCall = '';

    const intercept: Interceptor = async (callName, call, partialCall) => {
      const callIndex = callCount;
      callCount += 1;
      if (callIndex < faultIndex || (callIndex > faultIndex && kind === 'rejection')) {
        return call();
      }
      if (callIndex === faultIndex) {
        faultedCall = `${callIndex}: ${callName}`;
        await partialCall?.();
      }
      if (kind === 'process death') {
        resolve({ services, outcome: 'killed', faultedCall });
        return new Promise<never>(() => {});
      }
      if (kind === 'applied rejection' && /^(setItem|removeItem) /.test(callName)) {
        await call();
      }
      throw new Error(`injected fault in ${callName}`);
    };

    operation({
      ...services,
      keyValueStore: interceptKeyValueStore(services.keyValueStore, intercept),
      documentFiles: interceptFileStore(services.documentFiles, intercept),
      cacheFiles: interceptFileStore(services.cacheFiles, intercept),
    }).then(
      () => resolve(faultedCall ? { services, outcome: 'resolved', faultedCall } : null),
      (error: unknown) =>
        faultedCall ? resolve({ services, outcome: 'rejected', faultedCall }) : reject(error),
    );
  });
}

/**
 * Runs `operation` once for each storage and file call that it makes, each time on a new device
 * from `createDevice` and with a fault at that call.
 */
export async function runWithEachFault<Device extends Services>(
  kind: FaultKind,
  createDevice: () => Promise<Device>,
  operation: (services: Services) => Promise<unknown>,
): Promise<FaultRun<Device>[]> {
  const runs: FaultRun<Device>[] = [];
  for (;;) {
    const run = await runWithFault(await createDevice(), kind, runs.length, operation);
    if (run === null) {
      return runs;
    }
    runs.push(run);
  }
}

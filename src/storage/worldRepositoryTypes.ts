import type { TaskControl } from '../domain/longTask';
import type { WorldMutation } from '../domain/mutations/mutation';
import type { EntryCounts } from '../domain/queries/entryQueries';
import type { World, WorldDetails } from '../domain/schemas/worldSchemas';
import type { DraftStore } from './drafts/draftStore';

export type LoadFailure = 'missing' | 'unreadable' | 'newerVersion';

export type WorldLoadResult = { status: 'loaded'; world: World } | { status: LoadFailure };

/** The content of one card in the world list. */
export interface WorldSummary {
  id: string;
  name: string;
  coverImagePath: string | null;
  updatedAt: number;
  entryCounts: EntryCounts;
  /** Set if the world is known not to load. The other fields are then its last known values. */
  loadFailure: LoadFailure | null;
}

export interface SnapshotSummary {
  id: string;
  createdAt: number;
  world: WorldDetails;
  entryCounts: EntryCounts;
}

export interface SnapshotCopyOptions {
  /** The name of the new world. */
  name: string;
  control?: TaskControl;
}

export interface WorldRepository {
  drafts: DraftStore;
  /** Completes or rolls back the operations that an earlier process left unfinished. */
  completePendingOperations(): Promise<void>;
  /** Returns the worlds, most recently edited first, without reading any segment. */
  listWorlds(): Promise<WorldSummary[]>;
  loadWorld(worldId: string): Promise<WorldLoadResult>;
  /** Stores a new world after `writeImages` has written its image files; all or nothing. */
  addWorld(world: World, writeImages?: () => Promise<void>): Promise<void>;
  /**
   * Queues `mutation`, applies it to the last committed world, and sets `updatedAt`. Resolves after
   * the commit. A mutation that returns its argument writes nothing.
   */
  updateWorld(worldId: string, mutation: WorldMutation): Promise<World>;
  /** Removes the world with its images, snapshots and drafts. */
  deleteWorld(worldId: string): Promise<void>;
  /** Calls `listener` after each load or save, which `runMaintenance` should follow. */
  subscribe(listener: () => void): () => void;
  /**
   * Writes a snapshot of each world that was loaded or saved since its last one, and removes unused
   * image files. It never rejects: a failed snapshot is logged and retried by the next call.
   */
  runMaintenance(): Promise<void>;
  /** Returns the snapshots of `worldId`, newest first. */
  listSnapshots(worldId: string): Promise<SnapshotSummary[]>;
  /** Returns the newest snapshot that loads completely, or null. */
  findValidSnapshot(worldId: string): Promise<SnapshotSummary | null>;
  /** Rebuilds a missing or unreadable world from a snapshot, and keeps the damaged values in files. */
  recoverWorld(worldId: string, snapshotId: string): Promise<void>;
  /** Adds a snapshot as a new world that shares no id and no image file with `worldId`. */
  copySnapshot(worldId: string, snapshotId: string, options: SnapshotCopyOptions): Promise<World>;
}

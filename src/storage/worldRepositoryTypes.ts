import type { WorldMutation } from '../domain/mutations/mutation';
import type { EntryCounts } from '../domain/queries/entryQueries';
import type { World } from '../domain/schemas/worldSchemas';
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
}

import * as z from 'zod';

import type { FileStore } from '../../services/fileStore';
import { getCopyFileName, SNAPSHOTS_DIRECTORY } from '../storageLayout';

const MANIFEST_NAME_PATTERN = /^(\d+)-(\d+)\.json$/;

const manifestSchema = z.object({
  /** The size in bytes of the file of each segment, by segment key. */
  segmentSizes: z.record(z.string(), z.int()),
  /** The root value, exactly as it was committed. */
  rootText: z.string(),
});

/** The file that commits a snapshot. The snapshots of one world share their segment files. */
export type SnapshotManifest = z.infer<typeof manifestSchema>;

export interface SnapshotName {
  id: string;
  /** Orders the snapshots, because the device clock can move backwards. */
  sequenceNumber: number;
  createdAt: number;
}

export function createSnapshotName(sequenceNumber: number, createdAt: number): SnapshotName {
  return { id: `${sequenceNumber}-${createdAt}`, sequenceNumber, createdAt };
}

export function getManifestDirectory(worldId: string): string {
  return `${SNAPSHOTS_DIRECTORY}/${worldId}/manifests`;
}

export function getSegmentDirectory(worldId: string): string {
  return `${SNAPSHOTS_DIRECTORY}/${worldId}/segments`;
}

export function getManifestPath(worldId: string, snapshotId: string): string {
  return `${getManifestDirectory(worldId)}/${snapshotId}.json`;
}

export function getSegmentPath(worldId: string, segmentKey: string): string {
  return `${getSegmentDirectory(worldId)}/${getCopyFileName(segmentKey)}`;
}

/** Returns the snapshots of `worldId`, newest first, without reading them. */
export async function listSnapshotNames(
  files: FileStore,
  worldId: string,
): Promise<SnapshotName[]> {
  const fileNames = await files.listNames(getManifestDirectory(worldId));
  return fileNames
    .map((fileName) => MANIFEST_NAME_PATTERN.exec(fileName))
    .filter((match) => match !== null)
    .map((match) => createSnapshotName(Number(match[1]), Number(match[2])))
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export async function readManifest(
  files: FileStore,
  worldId: string,
  snapshotId: string,
): Promise<SnapshotManifest> {
  const manifestText = await files.readText(getManifestPath(worldId, snapshotId));
  return manifestSchema.parse(JSON.parse(manifestText));
}

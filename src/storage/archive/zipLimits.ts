/** Both limits keep a written archive within the original ZIP format, which every program reads. */
export const MAX_ARCHIVE_SIZE = 4_000_000_000;
export const MAX_MEMBER_COUNT = 65_000;

export class ArchiveTooLargeError extends Error {}

/** Throws `ArchiveTooLargeError` if `value` exceeds `limit`. */
export function assertWithinLimit(valueName: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ArchiveTooLargeError(`${valueName} ${value} exceeds the limit ${limit}`);
  }
}

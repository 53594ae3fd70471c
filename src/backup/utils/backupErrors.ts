/** A valid archive that does not hold exactly one world. */
export class NotBackupError extends Error {}

/** An image with a side above `MAX_MAP_IMAGE_SIDE`, which Android may be unable to draw. */
export class ImageTooLargeError extends Error {}

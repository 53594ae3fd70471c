/** A change that violates a rule of the data model. `message` is shown to the user. */
export class RuleViolationError extends Error {}

/** A world document whose structure or references are invalid. */
export class InvalidWorldError extends Error {}

/** A world document whose `schemaVersion` exceeds `SCHEMA_VERSION`. */
export class NewerVersionError extends Error {}

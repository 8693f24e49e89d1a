/** A stored value or file is missing, truncated or invalid. The session's video can be analysed again. */
export class CorruptDataError extends Error {
  override readonly name = 'CorruptDataError';
}

/** A later release wrote the value or file. It must not be modified or rebuilt. */
export class NewerFormatError extends Error {
  override readonly name = 'NewerFormatError';
}

/** A write targeted a session that has been deleted. */
export class SessionNotFoundError extends Error {
  override readonly name = 'SessionNotFoundError';
}

export type StorageProblem =
  /** The stored data could not be read, so the app did not open it. */
  | 'loadFailed'
  /** A newer release wrote some of the data, which this release leaves untouched. */
  | 'newerFormat'
  /** The latest edits are on screen but not yet on disk. */
  | 'saveFailed'
  /** The edits are saved, but the shared container failed, so the app and the extension may differ. */
  | 'containerFailed'
  /** Corrupt data was backed up and the other copy restored it. Stays until dismissed. */
  | 'recovered'
  /** Corrupt data was backed up and no other copy had it. Stays until dismissed. */
  | 'unrecoverable'

export interface IdGenerator {
  /** Returns a random lowercase UUID. */
  createUuid(): string;
}

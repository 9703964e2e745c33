export interface IdGenerator {
  /** Returns a cryptographically random, lower-case UUID. */
  generateId: () => string;
}

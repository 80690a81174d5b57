/** Services that exist only where the publisher has set them up. */

export interface Purchases {
  /** Rejects when the store cannot be reached. */
  buyUnlock(): Promise<'purchased' | 'cancelled' | 'refused'>;
  /** Whether the store account owns the unlock. */
  restore(): Promise<boolean>;
  isUnlocked(): Promise<boolean>;
}

export interface CrashReporter {
  /** The reader's switch. It holds for native crashes and across launches. */
  setEnabled(enabled: boolean): Promise<void>;
  report(error: Error): void;
}

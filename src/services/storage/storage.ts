/** Everything that the app keeps goes through this interface. App takes it as a prop. */
export interface Storage {
  /** Null if nothing is stored under `key`. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

export const TOKEN_STORE_KEY = 'pipe-journal.credentials';

/** Holds the serialised credentials of the signed-in account on the device. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls `listener` with each value that another browser tab stores. Absent where a store is not shared. */
  onExternalChange?(listener: (value: string | null) => void): () => void;
}

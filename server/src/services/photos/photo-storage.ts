export interface PhotoStorage {
  writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
  readFile(fileName: string): Promise<Uint8Array>;
  /** Also succeeds when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

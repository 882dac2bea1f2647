export interface Sharing {
  /** Opens the share sheet for `FileSystem` paths. Also resolves when the user cancels. */
  shareFiles: (paths: string[], mimeType: string) => Promise<void>;
}

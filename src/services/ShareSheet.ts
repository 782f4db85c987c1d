export interface ShareContent {
  /** The subject, for receivers that have one. */
  title: string;
  text?: string;
  /** Files in the cache directory: Android's receivers cannot read the document directory. */
  filePaths: string[];
}

export interface ShareSheet {
  /** Opens the system's share sheet. Also resolves when the user cancels. */
  shareContent: (content: ShareContent) => Promise<void>;
}

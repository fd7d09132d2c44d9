export interface ShareSheet {
  /** Opens the system's list of apps that can send `text`. */
  shareText(text: string): Promise<void>;
}

/** One line of text that was recognized in a photo. */
export interface OcrLine {
  text: string;
  heightPx?: number;
}

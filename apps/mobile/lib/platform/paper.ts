/** A document to print on A4. It holds its own margins. */
export interface Sheet {
  html: string;
  /** Without its extension. */
  fileName: string;
}

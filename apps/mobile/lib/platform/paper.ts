export const A4 = { widthPt: 595, heightPt: 842, marginPt: 40, widthPx: 794 } as const;

export interface Sheet {
  html: string;
  /** Without its extension. */
  fileName: string;
}

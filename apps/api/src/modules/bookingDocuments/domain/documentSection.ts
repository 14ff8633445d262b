export interface DocumentRow {
  label: string;
  value: string;
  isStrong?: boolean;
}

export interface DocumentBlock {
  heading?: string;
  text?: string;
  rows?: DocumentRow[];
}

/** Plain text that a page, an HTML e-mail and a text e-mail each render in their own way. */
export interface DocumentSection {
  title: string;
  blocks: DocumentBlock[];
}

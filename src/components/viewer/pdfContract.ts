import type { ReactNode, Ref } from 'react';

export const THUMBNAIL_SIZE = { width: 44, height: 56 } as const;

/** Pages count from 1. */
export type OpenPdf = {
  pageCount: number;
  drawThumbnail(page: number): ReactNode;
};

export type PdfPagesHandle = { showPage(page: number): void };

/** What the phone's renderer and the browser's both take. The callbacks must keep their identity. */
export type PdfPagesProps = {
  ref: Ref<PdfPagesHandle>;
  uri: string;
  label: string;
  onOpen(pdf: OpenPdf): void;
  onPage(page: number): void;
  /** Carries no cause, because a renderer's message may hold the file's path. */
  onFail(): void;
};

export type PdfFirstPageProps = Pick<PdfPagesProps, 'uri' | 'onFail'>;

import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useState } from 'react';
import PdfThumbnail from './PdfThumbnail.web';
import type { PdfFirstPageProps } from './pdfContract';

const DRAWN_SIZE = { width: 88, height: 96 };

export default function PdfFirstPage({ uri, onFail }: PdfFirstPageProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();

  useEffect(() => {
    const closing = new AbortController();
    import('./openPdf.web')
      .then(({ openPdf }) => openPdf(uri, closing.signal))
      .then(setPdf, () => closing.signal.aborted || onFail());
    return () => closing.abort();
  }, [uri, onFail]);

  return pdf ? (
    <PdfThumbnail pdf={pdf} page={1} size={DRAWN_SIZE} onFail={onFail} />
  ) : null;
}

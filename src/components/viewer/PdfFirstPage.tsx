import { memo } from 'react';
import NativePdf from './NativePdf';
import type { PdfFirstPageProps } from './pdfContract';

function PdfFirstPage({ uri, onFail }: PdfFirstPageProps) {
  return (
    <NativePdf uri={uri} singlePage spacing={0} onError={() => onFail()} />
  );
}

export default memo(PdfFirstPage);

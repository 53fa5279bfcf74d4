import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import { THUMBNAIL_SIZE } from './pdfContract';

type Props = { pdf: PDFDocumentProxy; page: number };

/** Drawn larger than shown, because text at this size turns to noise otherwise. */
const OVERSAMPLE = 3;

export default function PdfThumbnail({ pdf, page }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    let task: RenderTask | undefined;

    const draw = async () => {
      const sheet = await pdf.getPage(page);
      const canvas = canvasRef.current;
      if (!canvas) {
        return;
      }
      const { width, height } = sheet.getViewport({ scale: 1 });
      const fit = Math.min(
        THUMBNAIL_SIZE.width / width,
        THUMBNAIL_SIZE.height / height,
      );
      const viewport = sheet.getViewport({ scale: fit * OVERSAMPLE });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      task = sheet.render({ canvas, viewport });
      await task.promise;
      setDrawn(true);
    };
    // A thumbnail that is cancelled or fails leaves the numbered blank page under it.
    draw().catch(() => setDrawn(false));

    return () => task?.cancel();
  }, [pdf, page]);

  return <canvas ref={canvasRef} hidden={!drawn} style={FITTED} />;
}

const FITTED = { ...THUMBNAIL_SIZE, objectFit: 'contain' } as const;

import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import type { Size } from './zoom';

type Props = {
  pdf: PDFDocumentProxy;
  page: number;
  /** What the page is drawn to fit. It is shown at its parent's size. */ size: Size;
  onFail?(): void;
};

/** Drawn larger than shown, because text at this size turns to noise otherwise. */
const OVERSAMPLE = 3;

export default function PdfThumbnail({ pdf, page, size, onFail }: Props) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    let task: RenderTask | undefined;
    let mounted = true;

    const draw = async () => {
      const sheet = await pdf.getPage(page);
      const canvas = canvasRef.current;
      if (!canvas) {
        return;
      }
      const { width, height } = sheet.getViewport({ scale: 1 });
      const fit = Math.min(size.width / width, size.height / height);
      const viewport = sheet.getViewport({ scale: fit * OVERSAMPLE });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      task = sheet.render({ canvas, viewport });
      await task.promise;
      setDrawn(true);
    };
    draw().catch(() => mounted && onFail?.());

    return () => {
      mounted = false;
      task?.cancel();
    };
  }, [pdf, page, size, onFail]);

  return <canvas ref={canvasRef} hidden={!drawn} style={FITTED} />;
}

const FITTED = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
} as const;

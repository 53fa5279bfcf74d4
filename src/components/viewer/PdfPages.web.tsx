import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import PdfThumbnail from './PdfThumbnail.web';
import { THUMBNAIL_SIZE, type PdfPagesProps } from './pdfContract';
import type { PdfSession } from './pdfSession.web';
import { MIN_ZOOM } from './zoom';
import ZoomButtons from './ZoomButtons';

function thumbnailsOf({ pdf }: PdfSession) {
  return (page: number) => (
    <PdfThumbnail pdf={pdf} page={page} size={THUMBNAIL_SIZE} />
  );
}

export default function PdfPages({
  ref,
  uri,
  label,
  onOpen,
  onPage,
  onFail,
}: PdfPagesProps) {
  const container = useRef<HTMLDivElement>(null);
  const [session, setSession] = useState<PdfSession>();
  const [zoom, setZoom] = useState(MIN_ZOOM);

  useImperativeHandle(
    ref,
    () => ({ showPage: page => session?.showPage(page) }),
    [session],
  );

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    const fail = () => {
      if (!signal.aborted) {
        onFail();
      }
    };

    const open = async () => {
      // Loaded here so that pdf.js costs nothing at start.
      const { startPdfSession } = await import('./pdfSession.web');
      signal.throwIfAborted();
      const started = await startPdfSession(container.current!, uri, signal, {
        onPage,
        onZoom: setZoom,
        onFail: fail,
      });
      signal.throwIfAborted();
      setSession(started);
      onOpen({
        pageCount: started.pdf.numPages,
        drawThumbnail: thumbnailsOf(started),
      });
    };
    open().catch(fail);

    return () => closing.abort();
  }, [uri, onOpen, onPage, onFail]);

  return (
    <>
      <div
        ref={container}
        role="document"
        aria-label={label}
        tabIndex={0}
        style={SCROLLER}
      >
        <div className="pdfViewer" />
      </div>
      {session && <ZoomButtons zoom={zoom} onZoomBy={session.zoomBy} />}
    </>
  );
}

const SCROLLER = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  overflow: 'auto',
  // A scroll bar that came and went would change the width that pages are fitted to.
  scrollbarGutter: 'stable both-edges',
  touchAction: 'pan-x pan-y',
} as const;

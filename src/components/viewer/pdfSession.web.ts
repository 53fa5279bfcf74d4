// The viewer needs this loaded first.
import {
  AnnotationEditorType,
  AnnotationMode,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
  type PDFPageView,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { openPdf } from './openPdf.web';
import './pdfSession.web.css';
import { startFirstWorker } from './pdfWorkers.web';
import { attachPdfZoom } from './pdfZoom.web';

export type PdfSession = {
  pdf: PDFDocumentProxy;
  showPage(page: number): void;
  zoomBy(factor: number): void;
};

type Listeners = {
  onPage(page: number): void;
  onZoom(zoom: number): void;
  onFail(): void;
};

/** Shows a PDF in `container` until `signal` aborts. pdf.js draws only the pages near the view. */
export async function startPdfSession(
  container: HTMLDivElement,
  uri: string,
  signal: AbortSignal,
  { onPage, onZoom, onFail }: Listeners,
): Promise<PdfSession> {
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({
    eventBus,
    ignoreDestinationZoom: true,
  });
  linkService.externalLinkEnabled = false;
  const options = {
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    enableAutoLinking: false,
    // Filled forms are drawn, and nothing can be edited.
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
  };
  const viewer = new PDFViewer(options);
  linkService.setViewer(viewer);
  // Stops the drawing before `openPdf` closes the document. The library's types omit null.
  signal.addEventListener('abort', () =>
    viewer.setDocument(null as unknown as PDFDocumentProxy),
  );

  eventBus.on('pagechanging', ({ pageNumber }: { pageNumber: number }) =>
    onPage(pageNumber),
  );
  eventBus.on('pagerendered', ({ error }: { error: unknown }) => {
    if (error) {
      onFail();
    }
  });

  // pdf.js makes each page's text a tab stop, which the tap guard would take for a control that zooming removes.
  eventBus.on('textlayerrendered', ({ source }: { source: PDFPageView }) =>
    source.div.querySelector('.textLayer')?.removeAttribute('tabindex'),
  );

  const pdf = await openPdf(uri, signal);
  const laidOut = new Promise(resolve => eventBus.on('pagesinit', resolve));
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await Promise.race([laidOut, viewer.pagesPromise]);
  signal.throwIfAborted();

  return {
    pdf,
    showPage: pageNumber => viewer.scrollPageIntoView({ pageNumber }),
    zoomBy: attachPdfZoom(viewer, signal, onZoom),
  };
}

/** One line of text on a page. pdf.js works out the rest. */
const SAMPLE_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count 1/Kids[3 0 R]>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 99 9]/Contents 4 0 R/Resources<</Font<</F<</Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 23>> stream
BT /F 9 Tf (Text) Tj ET
endstream endobj
trailer <</Root 1 0 R>>`;

/** Draws a page that nobody sees, because a worker's first document takes several times as long as its next. */
export async function warmUp(): Promise<void> {
  const worker = startFirstWorker();
  if (!worker) {
    return;
  }
  const closing = new AbortController();
  const url = URL.createObjectURL(new Blob([SAMPLE_PDF]));
  try {
    const page = await (await openPdf(url, closing.signal, worker)).getPage(1);
    await page.render({
      canvas: document.createElement('canvas'),
      viewport: page.getViewport({ scale: 1 }),
    }).promise;
  } finally {
    closing.abort();
    URL.revokeObjectURL(url);
  }
}

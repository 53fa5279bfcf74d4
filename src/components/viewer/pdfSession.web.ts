// The legacy build also runs in browsers that are a year or two old. The viewer needs it loaded first.
import {
  AnnotationEditorType,
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import 'pdfjs-dist/legacy/web/pdf_viewer.css';
import {
  EventBus,
  PDFLinkService,
  PDFViewer,
} from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import './pdfSession.web.css';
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

GlobalWorkerOptions.workerSrc = workerUrl;

const resource = (folder: string) =>
  new URL(`pdfjs/${folder}/`, document.baseURI).href;

export function openPdf(
  url: string,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  signal.throwIfAborted();
  const task = getDocument({
    url,
    cMapUrl: resource('cmaps'),
    iccUrl: resource('iccs'),
    standardFontDataUrl: resource('standard_fonts'),
    wasmUrl: resource('wasm'),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  signal.addEventListener('abort', () => task.destroy());
  return task.promise;
}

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
  // Stops the drawing before `openPdf` ends the worker. The library's types omit null.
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

  const pdf = await openPdf(uri, signal);
  // The viewer asks for these too, and leaves a rejection unhandled if it is closed while it waits.
  await Promise.allSettled([
    pdf.getPage(1),
    pdf.getMetadata(),
    pdf.getOptionalContentConfig(),
  ]);
  signal.throwIfAborted();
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

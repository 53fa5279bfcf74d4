import {
  getDocument,
  VerbosityLevel,
  type PDFDocumentProxy,
  type PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { returnWorker, takeWorker } from './pdfWorkers.web';

/** In points: that of an A4 sheet. */
const PAGE_WIDTH = 595;

/** What pdf.js tells of a document's kind. Its own types leave this out. */
type PdfInfo = Partial<
  Record<'IsXFAPresent' | 'IsAcroFormPresent' | 'IsCollectionPresent', boolean>
>;

/** The page of a portfolio, or of a form that is XFA alone, only tells the reader to use Acrobat. */
const hasPlaceholderPage = (info: PdfInfo) =>
  info.IsCollectionPresent || (info.IsXFAPresent && !info.IsAcroFormPresent);

const resource = (folder: string) =>
  new URL(`pdfjs/${folder}/`, document.baseURI).href;

/** The viewer has one scale for all pages, so each page gets the unit that makes it as wide as the others. */
function equalisePageWidths(pdf: PDFDocumentProxy): void {
  const getPage = pdf.getPage.bind(pdf);
  pdf.getPage = async number => {
    const page = await getPage(number);
    const { width } = page.getViewport({ scale: 1 });
    return Object.defineProperty(page, 'userUnit', {
      value: (page.userUnit * PAGE_WIDTH) / width,
      configurable: true,
    });
  };
}

/** Opens a PDF until `signal` aborts. Rejects when its content cannot be shown. */
export async function openPdf(
  url: string,
  signal: AbortSignal,
  borrowedWorker?: PDFWorker,
): Promise<PDFDocumentProxy> {
  signal.throwIfAborted();
  const worker = borrowedWorker ?? takeWorker();
  const task = getDocument({
    url,
    worker,
    cMapUrl: resource('cmaps'),
    iccUrl: resource('iccs'),
    standardFontDataUrl: resource('standard_fonts'),
    wasmUrl: resource('wasm'),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  signal.addEventListener('abort', () =>
    borrowedWorker ? task.destroy() : returnWorker(worker, task.destroy()),
  );

  const pdf = await task.promise;
  equalisePageWidths(pdf);
  // The viewer asks for all three too, and leaves a rejection unhandled if it is closed while it waits.
  const [{ info }] = await Promise.all([
    pdf.getMetadata(),
    pdf.getPage(1),
    pdf.getOptionalContentConfig(),
  ]);
  signal.throwIfAborted();
  if (hasPlaceholderPage(info)) {
    throw new Error('The PDF has only a placeholder page');
  }
  return pdf;
}

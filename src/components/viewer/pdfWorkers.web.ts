// The legacy build also runs in browsers that are a year or two old.
import {
  GlobalWorkerOptions,
  PDFWorker,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

GlobalWorkerOptions.workerSrc = workerUrl;

const CLOSE_TIMEOUT_MS = 2000;

/** Starting a worker takes longer than opening a PDF, so one is kept between documents. */
let spare: PDFWorker | undefined;
let anyStarted = false;

/** Gives nothing once a worker has been started. A document may take this one while it warms up. */
export function startFirstWorker(): PDFWorker | undefined {
  if (anyStarted) {
    return undefined;
  }
  spare = takeWorker();
  return spare;
}

/** Each open document has a worker to itself, so that one which hangs holds up no other. */
export function takeWorker(): PDFWorker {
  const worker = spare ?? new PDFWorker();
  spare = undefined;
  anyStarted = true;
  return worker;
}

/** Keeps the worker for the next document, if its last one closes in time. */
export async function returnWorker(
  worker: PDFWorker,
  closing: Promise<void>,
): Promise<void> {
  const closed = await new Promise<boolean>(resolve => {
    closing.then(
      () => resolve(true),
      () => resolve(false),
    );
    setTimeout(resolve, CLOSE_TIMEOUT_MS, false);
  });
  if (closed && !spare) {
    spare = worker;
  } else {
    worker.destroy();
  }
}

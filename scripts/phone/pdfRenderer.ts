import { assertHasCode, type Checks } from './project';

const ANDROID = 'node_modules/react-native-pdf/android';
const JAVA = `${ANDROID}/src/main/java`;
const PDF_VIEW = `${JAVA}/org/wonday/pdf/PdfView.java`;

export const PDF_CHECKS: Checks = {
  'Android closes a PDF only after the tile that is being drawn'() {
    // The barrier uses members that are private to this version's package.
    assertHasCode(
      `${ANDROID}/build.gradle`,
      "'com.github.zacharee:AndroidPdfViewer:4.0.1'",
    );
    assertHasCode(
      `${JAVA}/com/github/barteksc/pdfviewer/RenderBarrier.java`,
      'if (handler.post(idle::open)) idle.block();',
    );
    assertHasCode(
      PDF_VIEW,
      'RenderBarrier.awaitIdle(this);\n        super.recycle();',
    );
  },

  'Android loads a PDF once for each mount'() {
    assertHasCode(
      PDF_VIEW,
      '(!isRecycled() && source.equals(this.loadedSource))) return;',
    );
  },

  'no page of a PDF is wider than the view'() {
    assertHasCode(PDF_VIEW, '.fitEachPage(true)');
    assertHasCode(
      'node_modules/react-native-pdf/ios/RNPDFPdf/RNPDFPdfView.mm',
      'pdfPageRect.size.width = MAX(pdfPageRect.size.width,',
    );
  },
};

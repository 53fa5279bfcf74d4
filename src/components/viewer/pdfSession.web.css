.pdfViewer {
  --page-border: none;
  --page-margin: 8px auto 0;
  /* Lets the last lines scroll clear of the page number and the zoom buttons. */
  --pdfViewer-padding-bottom: 60px;
}

.pdfViewer .page {
  box-shadow: 0 0 0 1px rgb(15 23 42 / 12%);
}

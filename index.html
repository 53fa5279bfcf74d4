<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <title>Drone Document Wallet</title>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" type="image/svg+xml" href="./assets/icon/icon.svg" />
    <style>
      @font-face {
        font-family: 'Inter';
        font-weight: 400;
        font-display: swap;
        src: url('./assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: 'Inter';
        font-weight: 500;
        font-display: swap;
        src: url('./assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: 'Inter';
        font-weight: 600;
        font-display: swap;
        src: url('./assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: 'Inter';
        font-weight: 700;
        font-display: swap;
        src: url('./assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: 'Inter';
        font-weight: 800;
        font-display: swap;
        src: url('./assets/fonts/Inter-ExtraBold.ttf');
      }
      @font-face {
        font-family: 'JetBrains Mono';
        font-weight: 400;
        font-display: swap;
        src: url('./assets/fonts/JetBrainsMono-Regular.ttf');
      }
      @font-face {
        font-family: 'JetBrains Mono';
        font-weight: 700;
        font-display: swap;
        src: url('./assets/fonts/JetBrainsMono-Bold.ttf');
      }

      :root {
        --desk: #e2e8f0;
        --page: #f5f7fa;
        --bezel: #0f172a;
        --focus: #2563eb;
        --danger: #d32222;
        --scrollbar: #7d8fa9;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --desk: #02040b;
          --page: #060b18;
          --bezel: #232f4b;
          --focus: #00d4ff;
          --danger: #ff6b6b;
          --scrollbar: #586991;
        }
      }

      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        overflow: hidden;
        background: var(--page);
        font-family: Inter, sans-serif;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        position: relative;
        display: flex;
        flex-direction: column;
        width: 100%;
        height: 100%;
        overflow: clip;
        background: var(--page);
      }
      #root * {
        scrollbar-width: thin;
        scrollbar-color: var(--scrollbar) transparent;
      }

      /* Drawn inside the control, where no card can clip it; the pale line shows it on a filled button. */
      #root :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: -2px;
      }
      #root [aria-invalid='true']:focus-visible {
        outline-color: var(--danger);
      }
      #root :focus-visible:not(input, textarea) {
        box-shadow: inset 0 0 0 4px var(--page);
      }

      @media (min-width: 600px) and (min-height: 500px) {
        body {
          background: var(--desk);
        }
        #root {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px var(--bezel), 0 24px 64px rgb(0 0 0 / 30%);
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="/src/index.web.tsx"></script>
  </body>
</html>

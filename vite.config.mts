import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv, transformWithEsbuild, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const TWINS_FIRST = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
  '.json',
];

const PDF_RESOURCES = ['cmaps', 'iccs', 'standard_fonts', 'wasm'];

const DSN_SETTING = 'SENTRY_DSN';

/** The one other host that the page may reach, and only in a build that names one. */
function diagnosticsSource(mode: string): string {
  const dsn = loadEnv(mode, process.cwd(), DSN_SETTING)[DSN_SETTING];
  return dsn ? ` ${new URL(dsn).origin}` : '';
}

const policyFor = (mode: string) =>
  [
    "default-src 'self'",
    "script-src 'self' 'wasm-unsafe-eval'",
    // react-native-web writes its styles at run time.
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "font-src 'self' data:",
    `connect-src 'self' blob:${diagnosticsSource(mode)}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

/** For the build only, because the development server injects inline scripts. */
const contentPolicy = (policy: string): Plugin => ({
  name: 'content-policy',
  apply: 'build',
  transformIndexHtml: html =>
    html.replace(
      '<title>',
      `<meta http-equiv="Content-Security-Policy" content="${policy}" />\n    <title>`,
    ),
});

/** react-native-qrcode-svg ships JSX in `.js` files. */
const qrCodeJsx: Plugin = {
  name: 'qr-code-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /react-native-qrcode-svg\/.*\.js$/ },
    handler: (code, id) =>
      transformWithEsbuild(code, id, { loader: 'jsx', jsx: 'automatic' }),
  },
};

export default defineConfig(({ mode }) => ({
  base: './',
  envPrefix: DSN_SETTING,
  plugins: [
    qrCodeJsx,
    react(),
    contentPolicy(policyFor(mode)),
    viteStaticCopy({
      silent: true,
      targets: PDF_RESOURCES.map(folder => ({
        src: `node_modules/pdfjs-dist/${folder}`,
        dest: 'pdfjs',
      })),
    }),
    VitePWA({
      injectRegister: false,
      manifest: false,
      // A new release waits until the tab closes, so an open one keeps the chunks it loads late.
      workbox: {
        globPatterns: ['**/*'],
        globIgnores: ['**/LICENSE*'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        inlineWorkboxRuntime: true,
        clientsClaim: true,
      },
    }),
  ],
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: TWINS_FIRST,
  },
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  optimizeDeps: {
    entries: ['index.html', 'src/device/web/*.worker.ts'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    esbuildOptions: {
      resolveExtensions: TWINS_FIRST,
      loader: { '.js': 'jsx' },
    },
  },
  worker: { format: 'es' },
  build: {
    target: 'es2022',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rollupOptions: {
      output: {
        // Many static servers give `.mjs` a type that browsers refuse to run.
        assetFileNames: ({ names }) =>
          names.some(name => name.endsWith('.mjs'))
            ? 'assets/[name]-[hash].js'
            : 'assets/[name]-[hash][extname]',
      },
    },
  },
  // Ports differ so that the offline copy of the build never answers for the development server.
  preview: { host: 'localhost', port: 3100, strictPort: true },
  server: {
    host: 'localhost',
    port: 3101,
    strictPort: true,
    watch: { ignored: ['**/android/**', '**/ios/**'] },
  },
}));

const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const { BUILD_DIR } = require('./settings');

const FOLDER = '/some/folder/';

/** Only what the oldest static servers know: no `.mjs` and no `.wasm`. */
const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

/** Serves the built app under a sub-path, until it is stopped. */
async function startPlainServer() {
  const server = http.createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://localhost');
    const name = pathname.slice(FOLDER.length) || 'index.html';
    const body =
      pathname.startsWith(FOLDER) &&
      (await fs.readFile(path.join(BUILD_DIR, name)).catch(() => null));
    response.writeHead(body ? 200 : 404, {
      'Content-Type': TYPES[path.extname(name)] ?? 'application/octet-stream',
      'Cache-Control': 'no-store',
    });
    response.end(body || '');
  });
  await new Promise(resolve => server.listen(0, 'localhost', resolve));
  server.unref();

  return {
    url: `http://localhost:${server.address().port}${FOLDER}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

module.exports = { startPlainServer };

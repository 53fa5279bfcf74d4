const http = require('node:http');

/**
 * Stands in for Sentry's ingest, on the loopback address. `answers` is used up one per request,
 * then it accepts: each is a status, `'hang'` or `'drop'`. The browser tests use it too.
 */
async function startSentryServer() {
  const sentry = { answers: [], requests: [], bytes: '' };

  const server = http.createServer(async (request, response) => {
    let body = '';
    for await (const chunk of request) {
      body += chunk;
    }
    const answer = sentry.answers.shift() ?? 200;
    const [, , event] = body.split('\n').map(line => JSON.parse(line));
    const seen = { url: request.url, headers: request.headers, event, answer };
    response.on('close', () => (seen.closed = true));
    sentry.requests.push(seen);
    if (answer === 'drop') {
      request.socket.destroy();
    } else if (answer !== 'hang') {
      response.writeHead(answer, {
        'Access-Control-Allow-Origin': '*',
        Connection: 'close',
        ...(answer === 429 && { 'Retry-After': '60' }),
      });
      response.end('{}');
    }
  });
  server.on('connection', socket =>
    socket.on('data', chunk => (sentry.bytes += chunk)),
  );
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  const host = `127.0.0.1:${server.address().port}`;

  return Object.assign(sentry, {
    origin: `http://${host}`,
    dsn: `http://publickey@${host}/7`,
    accepted: () =>
      sentry.requests
        .filter(({ answer }) => answer === 200)
        .map(({ event }) => event),
    reset: () =>
      Object.assign(sentry, { answers: [], requests: [], bytes: '' }),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  });
}

module.exports = { startSentryServer };

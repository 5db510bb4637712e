// Serves the browser build, its fonts and its printer, to this computer only.
const {once} = require('events');
const http = require('http');
const path = require('path');
const {text} = require('stream/consumers');
const sirv = require('sirv');
const {openPrinter} = require('../print/chromium');
const {countPages} = require('../print/countPages');
const {ROOT} = require('../setup');

const HOST = '127.0.0.1';
const PAPERS = ['a4', 'letter'];

function refuse(response, status, message) {
  response.writeHead(status, {'Content-Type': 'text/plain'}).end(message);
}

/** @returns {Promise<{url: string, close: () => Promise<void>}>} */
async function serve({folder, port}) {
  const app = sirv(folder, {dev: true, etag: true});
  const assets = sirv(path.join(ROOT, 'src/assets'), {dev: true, etag: true});
  let printer;

  async function print(request, response, paper) {
    const html = await text(request);
    // One that failed to start, or has crashed since, is replaced.
    printer = Promise.resolve(printer)
      .catch(() => null)
      .then(last => (last?.isOpen() ? last : openPrinter()));
    const pdf = await (await printer).print(html, paper);
    response
      .writeHead(200, {
        'Content-Type': 'application/pdf',
        'Page-Count': countPages(pdf),
      })
      .end(pdf);
  }

  const server = http.createServer((request, response) => {
    const {host, origin} = request.headers;
    // Other sites can reach loopback, also under a name of their own.
    if (
      ![HOST, 'localhost'].some(
        name => host === `${name}:${server.address().port}`,
      )
    ) {
      return refuse(response, 403, 'Unknown host');
    }
    const {pathname, searchParams} = new URL(request.url, `http://${host}`);
    if (pathname !== '/print') {
      return (pathname.startsWith('/fonts/') ? assets : app)(request, response);
    }
    const paper = searchParams.get('paper');
    if (
      request.method !== 'POST' ||
      origin !== `http://${host}` ||
      !PAPERS.includes(paper)
    ) {
      return refuse(response, 403, 'Only the app may print');
    }
    print(request, response, paper).catch(error =>
      refuse(response, 500, error.message),
    );
  });
  await once(server.listen(port, HOST), 'listening');

  async function close() {
    server.close().closeAllConnections();
    await (await printer)?.close();
  }
  return {url: `http://${HOST}:${server.address().port}`, close};
}

module.exports = {serve};

// Prints HTML with WebKitGTK, a relative of the engine that iOS prints with. It is
// evidence for layout only: it re-encodes images, so its sizes say nothing of iOS.
const {execFile, spawnSync} = require('child_process');
const fs = require('fs/promises');
const path = require('path');
const {promisify} = require('util');
const {inTemporaryFolder} = require('./temporaryFolder');

const PRINT_SCRIPT = path.join(__dirname, 'webkit.gjs.js');
const WEBKIT_NEEDS =
  'WebKit printing needs the Debian packages gjs, gir1.2-webkit2-4.1, xvfb and xauth.';

function hasWebKit() {
  return spawnSync('gjs', ['--version']).status === 0;
}

/**
 * Prints all the documents in one process, which takes seconds to start.
 * @param {{html: string, paper: 'a4'|'letter'}[]} documents
 * @returns {Promise<Buffer[]>}
 */
async function printWithWebKit(documents) {
  if (!hasWebKit()) {
    throw new Error(WEBKIT_NEEDS);
  }
  return inTemporaryFolder(async folder => {
    const prints = await Promise.all(
      documents.map(async ({html, paper}, index) => {
        const file = path.join(folder, String(index));
        await fs.writeFile(`${file}.html`, html);
        return [`${file}.html`, `${file}.pdf`, paper];
      }),
    );
    const command = ['-a', 'gjs', PRINT_SCRIPT, ...prints.flat()];
    await promisify(execFile)('xvfb-run', command);
    return Promise.all(prints.map(([, pdf]) => fs.readFile(pdf)));
  });
}

module.exports = {WEBKIT_NEEDS, hasWebKit, printWithWebKit};

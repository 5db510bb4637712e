const fs = require('fs/promises');
const os = require('os');
const path = require('path');

/** Runs `work(folder)` in a new folder that is removed whatever happens. */
async function inTemporaryFolder(work) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'coating-report-'));
  try {
    return await work(folder);
  } finally {
    await fs.rm(folder, {recursive: true, force: true});
  }
}

module.exports = {inTemporaryFolder};

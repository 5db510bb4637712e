const path = require('path');
const {ROOT, run} = require('../setup');

const WEB_FOLDER = path.join(ROOT, 'build/web');

/** Makes the production browser build, and returns its folder. */
function buildWeb() {
  run('npx', [
    'expo',
    'export',
    '--platform',
    'web',
    '--output-dir',
    'build/web',
  ]);
  return WEB_FOLDER;
}

module.exports = {WEB_FOLDER, buildWeb};

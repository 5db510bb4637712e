const fs = require('fs');
const path = require('path');

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function candidatePaths() {
  const {CHROME_PATH, PATH = '', PROGRAMFILES, LOCALAPPDATA} = process.env;
  const onPath = PATH.split(path.delimiter).flatMap(folder =>
    COMMANDS.map(command => path.join(folder, command)),
  );
  const onMac = ['Google Chrome', 'Chromium'].map(
    name => `/Applications/${name}.app/Contents/MacOS/${name}`,
  );
  const onWindows = [
    PROGRAMFILES,
    process.env['PROGRAMFILES(X86)'],
    LOCALAPPDATA,
  ].map(
    root => root && path.join(root, 'Google/Chrome/Application/chrome.exe'),
  );
  return [CHROME_PATH, ...onPath, ...onMac, ...onWindows].filter(Boolean);
}

/** The path of an installed Chromium or Chrome, or null. */
function findChromium() {
  return candidatePaths().find(file => fs.existsSync(file)) ?? null;
}

module.exports = {findChromium};

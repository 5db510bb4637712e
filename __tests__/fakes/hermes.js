import path from 'path';
import {dependencies} from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const APP_FOLDERS = [
  'src',
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
].map(folder => path.join(ROOT, folder, path.sep));

function callerOf(callee) {
  const {prepareStackTrace} = Error;
  const trace = {};
  Error.prepareStackTrace = (_error, frames) => frames[0]?.getFileName();
  Error.captureStackTrace(trace, callee);
  const file = trace.stack;
  Error.prepareStackTrace = prepareStackTrace;
  return file ?? '';
}

/** Jest and the tests need these globals, so only app code finds them missing. */
function hideFromApp(name) {
  const value = global[name];
  Object.defineProperty(global, name, {
    configurable: true,
    get: function read() {
      const file = callerOf(read);
      const isApp = APP_FOLDERS.some(folder => file.startsWith(folder));
      return isApp ? undefined : value;
    },
  });
}

export function hideWhatHermesLacks() {
  hideFromApp('Buffer');
  hideFromApp('crypto');
  for (const name of [
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ]) {
    delete Intl[name];
  }
}

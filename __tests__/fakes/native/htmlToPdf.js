import * as disk from '../disk';
import {isIOS, nativeError, state} from '../state';
import {atEndOfLaunch, createSteps} from '../steps';
import {blankPdf} from './blankPdf';

const ANDROID_HTML_CEILING = 15 * 2 ** 20;
const ANDROID_TIMEOUT_MS = 30_000;
const A4_WIDTH = 595;

const paperOf = ({width}) => (width === A4_WIDTH ? 'a4' : 'letter');
const count = (text, pattern) => text.match(pattern)?.length ?? 0;

function render(html, options) {
  if (state.printEngine === 'quick') {
    const {width = 612, height = 792} = options;
    return blankPdf(Math.max(1, count(html, /<section/g)), {width, height});
  }
  const loadsFiles = !isIOS && Boolean(options.baseURL?.startsWith('file://'));
  return global.host.print(html, paperOf(options), loadsFiles);
}

function hang() {
  return new Promise((_resolve, reject) => {
    if (!isIOS) {
      const giveUp = () => reject(nativeError('PDF_CONVERSION_TIMEOUT'));
      const timer = setTimeout(giveUp, ANDROID_TIMEOUT_MS);
      atEndOfLaunch(() => clearTimeout(timer));
    }
  });
}

export function createHtmlToPdf() {
  const step = createSteps();
  let latestCall = null;
  let lateHtml = null;

  async function print(options) {
    const outcome = state.next.prints.shift();
    if (outcome === 'fail') {
      throw nativeError('PDF_WRITE_FAILED');
    }
    if (outcome === 'hang' || outcome === 'late') {
      lateHtml = isIOS && outcome === 'late' ? options.html : null;
      return hang();
    }
    // iOS has one output path: a late print is written under the next call's name.
    const tooLong = !isIOS && options.html.length > ANDROID_HTML_CEILING;
    const html = tooLong ? '' : (lateHtml ?? options.html);
    lateHtml = null;

    const suffix = isIOS ? '' : '4821';
    const path = `${disk.folders.temp}/${options.fileName}${suffix}.pdf`;
    const pdf = await step('print', () => render(html, options));
    if (outcome === 'cut-off') {
      disk.writeHalf(path, pdf);
    } else if (outcome !== 'no-file' && !disk.writeWhatFits(path, pdf)) {
      // A failed write still resolves on iOS.
      disk.remove(path);
      if (!isIOS) {
        throw nativeError('PDF_WRITE_FAILED');
      }
    }
    state.printed.push({html, paper: paperOf(options), path});
    const pages = count(pdf.toString('latin1'), /\/Type\s*\/Page\b/g);
    return {filePath: path, numberOfPages: String(pages), base64: ''};
  }

  return {
    async convert(options) {
      if (latestCall && !isIOS) {
        throw nativeError('CONVERSION_IN_PROGRESS');
      }
      latestCall = options;
      try {
        const result = await print(options);
        // On iOS a second call takes over, and the first never settles.
        return latestCall === options ? result : await hang();
      } finally {
        latestCall = null;
      }
    },
  };
}

import {Platform} from 'react-native';
import RNFS from 'react-native-fs';

const readFont = name =>
  Platform.OS === 'android'
    ? RNFS.readFileAssets(`fonts/${name}`, 'base64')
    : RNFS.readFile(`${RNFS.MainBundlePath}/${name}`, 'base64');

/** Both weights as WOFF2 in base64, to inline in a report's HTML. */
export async function readPrintFonts() {
  const [regular, bold] = await Promise.all([
    readFont('NotoSansJP-Regular.woff2'),
    readFont('NotoSansJP-Bold.woff2'),
  ]);
  return {regular, bold};
}

/** The native projects register the TTFs, so a phone has nothing to load. */
export async function loadPreviewFonts() {}

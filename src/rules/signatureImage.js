// A signature is a list of strokes, each a list of [x, y] points.
export const PEN = {color: '#0F172A', width: 3};
const SMALLEST_SIGNATURE = 12;

const round = value => Math.round(value * 10) / 10;
const at = point => point.map(round).join(' ');

/** Curves through the midpoints, which smooths a finger's coarse samples. */
export function strokePath(points) {
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${at([x, y])} ${at([(x + nextX) / 2, (y + nextY) / 2])}`;
  });
  return `M${at(points[0])}${curves.join('')}L${at(points[points.length - 1])}`;
}

function inkBounds(strokes) {
  const points = strokes.flat();
  const extreme = (pick, axis) =>
    points.reduce((best, point) => pick(best, point[axis]), points[0][axis]);
  const [x, y] = [extreme(Math.min, 0), extreme(Math.min, 1)];
  return {
    x,
    y,
    width: extreme(Math.max, 0) - x,
    height: extreme(Math.max, 1) - y,
  };
}

/** A stray touch on the pad is not a signature. */
export function isBlankSignature(strokes) {
  if (strokes.flat().length === 0) {
    return true;
  }
  const {width, height} = inkBounds(strokes);
  return Math.max(width, height) < SMALLEST_SIGNATURE;
}

/** An SVG image cropped to the ink. */
export function signatureSvg(strokes) {
  const ink = inkBounds(strokes);
  // The pen thickens with the signature, so that it prints alike from any pad.
  const pen = round(Math.max(PEN.width, ink.width / 110, ink.height / 40));
  const size = [ink.width + 2 * pen, ink.height + 2 * pen].map(Math.ceil);
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${size[0]}" height="${size[1]}" ` +
    `viewBox="${at([ink.x - pen, ink.y - pen])} ${at(size)}">` +
    `<path d="${strokes.map(strokePath).join('')}" fill="none" stroke="${PEN.color}" ` +
    `stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
}

/** False for a damaged file, or one from a backup that holds more than a single path. */
export function isSignatureSvg(text) {
  return /^<svg [^<>]*><path [^<>]*\/><\/svg>$/.test(text);
}

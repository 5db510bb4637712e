/** How each kind of image is prepared. None is ever enlarged. */
export const IMAGE_SIZES = {
  stored: {longEdge: 2000, quality: 0.8, format: 'jpeg'},
  print: {longEdge: 1200, quality: 0.8, format: 'jpeg'},
  thumbnail: {longEdge: 360, quality: 0.7, format: 'jpeg'},
  logo: {longEdge: 600, quality: 1, format: 'png'},
};

export function fitLongEdge({width, height}, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = side => Math.max(1, Math.round(side * scale));
  return {width: scaled(width), height: scaled(height)};
}

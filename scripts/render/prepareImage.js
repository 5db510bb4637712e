import sharp from 'sharp';

/**
 * An image as the app prepares it: upright, without metadata and never enlarged.
 * @param {{longEdge, quality, format}} size One of IMAGE_SIZES.
 * @returns {Promise<{bytes: Buffer, width, height}>}
 */
export async function prepareImage(source, {longEdge, quality, format}) {
  const resized = sharp(source)
    .autoOrient()
    .resize(longEdge, longEdge, {fit: 'inside', withoutEnlargement: true});
  const encoded =
    format === 'png'
      ? resized.png()
      : resized.flatten({background: 'white'}).jpeg({quality: quality * 100});
  const {data, info} = await encoded.toBuffer({resolveWithObject: true});
  return {bytes: data, width: info.width, height: info.height};
}

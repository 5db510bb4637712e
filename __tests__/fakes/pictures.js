const {sharp} = global.host;

/** The bytes of a plain picture. A `color` with alpha needs `format: 'png'`. */
export function picture({
  width = 64,
  height = 48,
  color = '#3366CC',
  format = 'jpeg',
  orientation,
} = {}) {
  const image = sharp({
    create: {width, height, channels: 4, background: color},
  });
  return (orientation ? image.withMetadata({orientation}) : image)
    .toFormat(format)
    .toBuffer();
}

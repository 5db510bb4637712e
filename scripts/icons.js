// Draws the app icon and the launch screen's mark into android/ and ios/.
const fs = require('fs');
const path = require('path');
const sharp = require('sharp');

const ROOT = path.resolve(__dirname, '..');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/VehicleCoatingReport/Images.xcassets';

const DEEP_BLUE = '#1460C7';
const BLUE = '#1B7BF5';
const BLUE_ON_DARK = '#3B9EFF';

// A shield with a car and a glint cut out of it, on a grid of 100. It has one
// colour, so that it also serves as Android's monochrome icon.
const MARK = `
  <mask id="mark">
    <path fill="#fff" d="M48 3.7q2-1 4 0Q68 12 87 14q3 .4 3 3.5V48
      c0 24-16 40-38.5 48.6q-1.5.6-3 0C26 88 10 72 10 48V17.5q0-3.1 3-3.5Q32 12 48 3.7z"/>
    <path d="M39 36h22q4 0 5.4 3.6L70 49q5 1.6 5 7v14q0 2.5-2.5 2.5h-5Q65 72.5 65 70v-2H35v2
      q0 2.5-2.5 2.5h-5Q25 72.5 25 70V56q0-5.4 5-7l3.6-9.4Q35 36 39 36z"/>
    <path d="M50 13q1.4 7.6 9 9-7.6 1.4-9 9-1.4-7.6-9-9 7.6-1.4 9-9z"/>
    <g fill="#fff">
      <path d="M39.5 40.5h21q1.2 0 1.6 1.1l2.7 7.4H35.2l2.7-7.4q.4-1.1 1.6-1.1z"/>
      <rect x="29.5" y="55" width="10" height="5.5" rx="2.75"/>
      <rect x="60.5" y="55" width="10" height="5.5" rx="2.75"/>
    </g>
  </mask>`;

const GRADIENT = `
  <linearGradient id="blue" x2="0" y2="1">
    <stop stop-color="${BLUE}"/><stop offset="1" stop-color="${DEEP_BLUE}"/>
  </linearGradient>`;

const ground = (radius = 0) =>
  `<rect width="100" height="100" rx="${radius}" fill="url(#blue)"/>`;

const mark = (color, scale = 1) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <rect width="100" height="100" fill="${color}" mask="url(#mark)"/>
  </g>`;

const LIGHT_MARK = mark(DEEP_BLUE);
const DARK_MARK = mark(BLUE_ON_DARK);
const LAUNCH_POINTS = 112;

// Android scales the densest picture down for other screens.
const IMAGES = [
  [
    `${ANDROID}/mipmap-xxxhdpi/ic_launcher`,
    192,
    ground(22) + mark('#fff', 0.7),
  ],
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_background`, 432, ground()],
  // A launcher shows the middle two thirds at most, often as a circle.
  [`${ANDROID}/mipmap-xxxhdpi/ic_launcher_foreground`, 432, mark('#fff', 0.48)],
  [`${ANDROID}/drawable-xxxhdpi/launch_mark`, LAUNCH_POINTS * 4, LIGHT_MARK],
  [
    `${ANDROID}/drawable-night-xxxhdpi/launch_mark`,
    LAUNCH_POINTS * 4,
    DARK_MARK,
  ],
  [`${IOS}/AppIcon.appiconset/icon`, 1024, ground() + mark('#fff', 0.72)],
  [`${IOS}/AppIcon.appiconset/icon-dark`, 1024, mark(BLUE_ON_DARK, 0.72)],
  ...[2, 3].flatMap(scale => [
    [
      `${IOS}/LaunchMark.imageset/mark@${scale}x`,
      LAUNCH_POINTS * scale,
      LIGHT_MARK,
    ],
    [
      `${IOS}/LaunchMark.imageset/mark-dark@${scale}x`,
      LAUNCH_POINTS * scale,
      DARK_MARK,
    ],
  ]),
];

async function draw([name, pixels, shapes]) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${pixels}" height="${pixels}">${GRADIENT}${MARK}${shapes}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel, even an unused one.
  if ((await image.stats()).isOpaque) {
    image.removeAlpha();
  }
  const file = path.join(ROOT, `${name}.png`);
  fs.mkdirSync(path.dirname(file), {recursive: true});
  await image.png({compressionLevel: 9}).toFile(file);
}

Promise.all(IMAGES.map(draw)).then(() =>
  console.log(`Drew ${IMAGES.length} images.`),
);

// Reads PDFs with poppler's tools.
const {execFileSync} = require('child_process');
const fs = require('fs');

const run = (tool, ...args) =>
  execFileSync(tool, args, {encoding: 'utf8', maxBuffer: Infinity});

const pageTexts = (file, ...flags) =>
  run('pdftotext', ...flags, file, '-')
    .split('\f')
    .slice(0, -1);

/** Text without its spaces and line ends, which depend on the layout. */
const squeezed = text => text.replace(/\s/g, '');

function listImages(file) {
  return run('pdfimages', '-list', file)
    .split('\n')
    .map(row => row.trim().split(/\s+/))
    .filter(([, , type]) => type === 'image')
    .map(([page, , , width, height]) => ({
      page: Number(page),
      width: Number(width),
      height: Number(height),
    }));
}

/**
 * `pages` has each page's upright text, so never the watermark. `watermarks` says for
 * each page whether it has SAMPLE on the diagonal, whatever the user typed.
 * `pageSize` is in points, and `bytes` is the file's size.
 */
function readPdf(file) {
  const info = run('pdfinfo', file);
  const [, width, height] = /^Page size:\s+([\d.]+) x ([\d.]+)/m.exec(info);
  const pages = pageTexts(file, '-raw', '-nodiag');
  const samples = text => squeezed(text).split('SAMPLE').length;
  return {
    pageCount: Number(/^Pages:\s+(\d+)/m.exec(info)[1]),
    pageSize: {width: Number(width), height: Number(height)},
    pages,
    watermarks: pageTexts(file, '-raw').map(
      (text, index) => samples(text) > samples(pages[index]),
    ),
    images: listImages(file),
    bytes: fs.statSync(file).size,
  };
}

module.exports = {readPdf, squeezed};

/** For Chromium's PDFs, which leave their page objects uncompressed. */
function countPages(pdf) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

module.exports = {countPages};

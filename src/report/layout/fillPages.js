// Chooses how large the photos are, so that no page is left half empty for nothing.
import {paginate} from './paginate';

// The tallest that a row of photos may be.
const PHOTO_SIZES = [160, 190, 225, 260, 295, 335, 400, 520];
const SHORT_DOCUMENT = 3;
const NEARLY_EMPTY = 0.35;

/**
 * Paginates with the largest photos that need no more pages than `usualSize` does.
 * @param {((photoSize: number) => Section)[]} sections
 */
export function fillPages(sections, usualSize, pageHeight, opening) {
  const layOut = (size, lastSize = size) => {
    const sized = sections.map((sectionAt, index) =>
      sectionAt(index < sections.length - 1 ? size : lastSize),
    );
    return {...paginate(sized, pageHeight, opening), size};
  };

  function enlarged(start, layOutAt) {
    let best = start;
    for (const size of PHOTO_SIZES.filter(each => each > start.size)) {
      const larger = layOutAt(size);
      if (larger.pages.length > start.pages.length) {
        break;
      }
      best = larger;
    }
    return best;
  }

  /** A short document takes smaller photos if that saves a nearly empty page. */
  function tightened(usual) {
    const count = usual.pages.length;
    if (count > SHORT_DOCUMENT || usual.lastPageFill > NEARLY_EMPTY) {
      return usual;
    }
    const tightest = layOut(PHOTO_SIZES[0]);
    return tightest.pages.length < count ? tightest : usual;
  }

  const even = enlarged(tightened(layOut(usualSize)), size => layOut(size));
  // What is left of the last page goes to the last section.
  return enlarged(even, lastSize => layOut(even.size, lastSize));
}

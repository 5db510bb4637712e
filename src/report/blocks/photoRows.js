// Rows of photos that share one height, each with its caption in the same block.
import {STAGES} from '../../rules/choices';
import {photosInStage} from '../../rules/signedContent';
import {tidyLine} from '../../rules/text';
import {at, paragraph, stack, sum, tallest} from '../layout/shapes';
import {GAPS, TEXT} from '../style';
import {
  USUAL_ASPECT,
  frameAspect,
  isPrintable,
  photoFrame,
  shrinkable,
} from './photoFrame';
import {labelled} from './section';
import {note} from './table';

export const PAIR_STAGES = ['before', 'after'];
const CAPTION_GAP = 4;
const EMPTY_PAIR_HEIGHT = 64;
const LONG_COMMENT = 80;

function cellFor({t}, stage, photo, aspect = frameAspect(photo)) {
  const comment = tidyLine(photo?.comment ?? '');
  // A long comment needs a wide column, whatever its photo's shape.
  const least = comment.length > LONG_COMMENT ? USUAL_ASPECT : 0;
  return {
    photo,
    comment,
    title: t(`common.stages.${stage}`),
    aspect: Math.max(aspect, least),
  };
}

/** The height at which the cells span the page exactly. */
function spanningHeight(cells, width) {
  const gaps = GAPS.photo * (cells.length - 1);
  return (width - gaps) / sum(cells.map(cell => cell.aspect));
}

/** Each cell is its aspect times `unit` wide. */
function photoRow(doc, cells, unit, photoHeight = unit) {
  let x = 0;
  const columns = cells.map(({photo, title, comment, aspect}) => {
    const width = aspect * unit;
    const caption = stack([
      paragraph(title, TEXT.captionTitle, width),
      comment && paragraph(comment, TEXT.caption, width),
    ]);
    const column = {x, width, photo, caption};
    x += width + GAPS.photo;
    return column;
  });
  const captionHeight = tallest(columns.map(column => column.caption));
  return shrinkable(photoHeight, height => ({
    height: height + CAPTION_GAP + captionHeight,
    items: columns.flatMap(column => [
      at(column.x, 0, photoFrame(doc, column.photo, column.width, height)),
      at(column.x, height + CAPTION_GAP, column.caption),
    ]),
  }));
}

/** @returns {(photoSize) => Block} Before on the left. Either may be absent. */
export function pairRow(doc, pair) {
  const shown = pair.find(isPrintable);
  const cells = pair.map((photo, side) => {
    const aspect = frameAspect(isPrintable(photo) ? photo : shown);
    return cellFor(doc, PAIR_STAGES[side], photo, aspect);
  });
  const unit = spanningHeight(cells, doc.width);
  // Upright photos may be taller, so that they cover as much of the page.
  const upright = cells.every(cell => cell.aspect < 1) ? USUAL_ASPECT : 1;
  return photoSize => {
    const limit = shown ? photoSize * upright : EMPTY_PAIR_HEIGHT;
    return photoRow(doc, cells, unit, Math.min(unit, limit));
  };
}

function spanningRows(doc, cells, photoSize) {
  const rows = [];
  let waiting = [];
  let height = photoSize;
  for (const cell of cells) {
    waiting.push(cell);
    if (spanningHeight(waiting, doc.width) <= photoSize) {
      height = spanningHeight(waiting, doc.width);
      rows.push(photoRow(doc, waiting, height));
      waiting = [];
    }
  }
  // A last row that is not full matches the one above it.
  return waiting.length > 0 ? [...rows, photoRow(doc, waiting, height)] : rows;
}

/**
 * A menu's photos in the order of the work, then a line for an absent Before or After.
 * @returns {(photoSize) => Block[]}
 */
export function gallery(doc, menu, stages = STAGES) {
  const cells = stages.flatMap(stage =>
    photosInStage([menu], stage).map(photo => cellFor(doc, stage, photo)),
  );
  const absences = PAIR_STAGES.filter(
    stage => photosInStage([menu], stage).length === 0,
  ).map(stage =>
    labelled(doc, `common.stages.${stage}`, doc.t('report.noPhoto')),
  );
  const notice = absences.length > 0 && note(absences.join('　'), doc.width);
  return photoSize =>
    [...spanningRows(doc, cells, photoSize), notice].filter(Boolean);
}

// Tables of tinted labels and their values, with thin rules between the rows.
import {at, box, paragraph, rule, tallest, textLines} from '../layout/shapes';
import {wrap, wrapToFit} from '../layout/wrap';
import {COLORS, TEXT, boldStyle, textStyle} from '../style';

const LABEL_WIDTH = 124;
const PADDING = {x: 8, y: 4};
const VALUE_SIZES = [12, 10, 8];
const LEAST_LINES_APART = 2;

export const ROW_PADDING = 2 * PADDING.y + 1;
export const valueWidth = cellWidth => cellWidth - LABEL_WIDTH - 2 * PADDING.x;

/** One row of equally wide cells, each `{label: string, value: Block}`. */
export function tableRow(cells, width) {
  const cellWidth = width / cells.length;
  const inner = Math.max(19, tallest(cells.map(cell => cell.value)));
  const height = inner + ROW_PADDING;
  const centred = (x, block) => at(x, (height + 1 - block.height) / 2, block);
  const items = cells.flatMap(({label, value}, index) => {
    const left = index * cellWidth;
    return [
      box(left, 0, LABEL_WIDTH, height, {fill: COLORS.tint}),
      centred(left + PADDING.x, textLines([label], TEXT.label, LABEL_WIDTH)),
      centred(left + LABEL_WIDTH + PADDING.x, value),
    ];
  });
  return {
    height,
    joins: true,
    items: [...items, rule(0, width), rule(height, width)],
  };
}

/** A row of `{label, text, bold}`. A long value is set smaller, never cut. */
export function factsRow(facts, width) {
  const room = valueWidth(width / facts.length);
  const cells = facts.map(({label, text, bold}) => {
    const styles = VALUE_SIZES.map(size =>
      (bold ? boldStyle : textStyle)(size, COLORS.ink, 1.35),
    );
    const {lines, style} = wrapToFit(text, styles, room, 2);
    return {label, value: textLines(lines, style, room)};
  });
  return tableRow(cells, width);
}

/** Lines that may run over pages, leaving no single line on either side. */
function flowingLines(lines, draw) {
  const {lineHeight} = TEXT.body;
  const {height: oneLine, joins} = draw(['']);
  const padding = oneLine - lineHeight;
  const fit = room => {
    const count = Math.min(
      Math.floor((room - padding) / lineHeight),
      lines.length - LEAST_LINES_APART,
    );
    return count < LEAST_LINES_APART
      ? null
      : {
          head: draw(lines.slice(0, count)),
          rest: flowingLines(lines.slice(count), draw),
        };
  };
  return {
    height: lines.length * lineHeight + padding,
    joins,
    fit,
    // Drawn on demand, or a long text would be drawn again for every page.
    get items() {
      return draw(lines).items;
    },
  };
}

export function flowingRow(label, text, width) {
  const room = valueWidth(width);
  return flowingLines(wrap(text, TEXT.body, room), lines =>
    tableRow([{label, value: textLines(lines, TEXT.body, room)}], width),
  );
}

export function flowingText(text, width) {
  return flowingLines(wrap(text, TEXT.body, width), lines =>
    textLines(lines, TEXT.body, width),
  );
}

export function note(text, width) {
  return paragraph(text, TEXT.note, width);
}

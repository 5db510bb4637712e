/**
 * @typedef {object} Section
 * @property {string} [id] Its key in `firstPages`.
 * @property {Block} heading Never left without a block under it.
 * @property {Block} continued The heading on the section's later pages.
 * @property {Block[]} blocks One that `joins` touches a joining block above it.
 */
import {GAPS} from '../style';
import {at} from './shapes';

/**
 * Fills pages of `pageHeight`, starting with an `opening` block if there is one.
 * @returns {{pages: object[][], firstPages: Map<string, number>, lastPageFill: number}}
 */
export function paginate(sections, pageHeight, opening) {
  const pages = [opening ? [at(0, 0, opening)] : []];
  const firstPages = new Map();
  let y = opening?.height ?? 0;

  function place(block, gap) {
    pages[pages.length - 1].push(at(0, y + gap, block));
    y += gap + block.height;
  }

  function placeSection({id, heading, continued, blocks}) {
    const waiting = [...blocks];
    let lead = heading;
    let previous = null;
    while (waiting.length > 0) {
      const block = waiting[0];
      const leadGap = y > 0 ? GAPS.section : 0;
      const gap = lead || (block.joins && previous.joins) ? 0 : GAPS.block;
      const room = pageHeight - y - (lead ? leadGap + lead.height : gap);
      const piece = block.height <= room ? {head: block} : block.fit?.(room);
      if (piece) {
        if (lead) {
          place(lead, leadGap);
        }
        if (!previous) {
          firstPages.set(id, pages.length);
        }
        place(piece.head, gap);
        waiting.splice(0, 1, ...(piece.rest ? [piece.rest] : []));
        previous = block;
        lead = null;
      } else if (y === 0) {
        throw new Error(`A block of ${block.height} px fits on no page`);
      }
      if (!piece || piece.rest) {
        pages.push([]);
        y = 0;
        lead = previous ? continued : heading;
      }
    }
  }

  sections.forEach(placeSection);
  return {pages, firstPages, lastPageFill: y / pageHeight};
}

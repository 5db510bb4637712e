/**
 * @typedef {{plateKey, modelKey, customerKey, numberKey}} SearchEntry
 *   `numberKey` is the document number in lower case without its hyphen.
 */
import Fuse from 'fuse.js/basic';
import {searchKey} from './searchKey';

const DIGIT = /\d/;
const SHORTEST_NUMBER_MATCH = 3;
const SHORTEST_TYPO = 4;
const TYPO_SHARE = 0.4;

function isSerial(plateKey, key) {
  const before = plateKey[plateKey.length - key.length - 1] ?? '';
  return plateKey.endsWith(key) && !DIGIT.test(before);
}

// Each half of a document number starts with letters, so a plate's digits never hit one.
function startsNumber({numberKey}, key) {
  return (
    key.length >= SHORTEST_NUMBER_MATCH &&
    (numberKey.startsWith(key) || numberKey.startsWith(key, 4))
  );
}

/** 0 for the best kind of match, and -1 for none. */
function rank(entry, key) {
  if (entry.plateKey.includes(key)) {
    return isSerial(entry.plateKey, key) ? 0 : 1;
  }
  const matches =
    entry.modelKey.includes(key) ||
    entry.customerKey.includes(key) ||
    startsNumber(entry, key);
  return matches ? 2 : -1;
}

function rankedMatches(entries, key) {
  const ranks = [[], [], []];
  entries.forEach(entry => ranks[rank(entry, key)]?.push(entry));
  return ranks.flat();
}

/** Those of `words` that are closest to a mistyped one. */
function closestWords(words, typed) {
  // Ruling out words that lack too many of the letters spares most of Fuse's work.
  const letters = Array.from(typed);
  const forgiven = Math.floor(letters.length * TYPO_SHARE);
  const sharesLetters = word => {
    let lacking = 0;
    return letters.every(
      letter => word.includes(letter) || ++lacking <= forgiven,
    );
  };
  const results = new Fuse(words.filter(sharesLetters), {
    threshold: TYPO_SHARE,
    ignoreLocation: true,
    ignoreFieldNorm: true,
    includeScore: true,
    isCaseSensitive: true,
  }).search(typed);
  const best = results.filter(({score}) => score === results[0].score);
  return new Set(best.map(({item}) => item));
}

/** A serial typed as "12 34" is one number, not two. */
function termsOf(query) {
  return query
    .replace(/(^|\s)([\d０-９]{2})\s+([\d０-９]{2})(?=\s|$)/, '$1$2$3')
    .split(/\s+/)
    .map(searchKey)
    .filter(Boolean);
}

/**
 * Makes a function from a query to the entries that match, best first and otherwise in
 * the order given: an exact serial, then substrings, and failing those each word alone,
 * with typos forgiven.
 */
export function createSearch(entries) {
  const words = [
    ...new Set(entries.flatMap(entry => [entry.modelKey, entry.customerKey])),
  ];

  function typoMatches(term) {
    if (DIGIT.test(term) || term.length < SHORTEST_TYPO) {
      return [];
    }
    const closest = closestWords(words, term);
    return entries.filter(
      entry => closest.has(entry.modelKey) || closest.has(entry.customerKey),
    );
  }

  function termMatches(term) {
    const literal = rankedMatches(entries, term);
    return literal.length > 0 ? literal : typoMatches(term);
  }

  return query => {
    const terms = termsOf(query);
    const whole =
      terms.length > 1 ? rankedMatches(entries, terms.join('')) : [];
    if (whole.length > 0) {
      return whole;
    }
    const [first = entries, ...others] = terms.map(termMatches);
    const otherSets = others.map(matches => new Set(matches));
    return first.filter(entry => otherSets.every(set => set.has(entry)));
  };
}

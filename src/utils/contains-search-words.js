// NFD splits an accent from its letter, so that it is removed with the punctuation.
const normalizeText = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,_–-]/g, '')
    .toLowerCase();

/** True when `texts` hold every word of searchText, ignoring case, accents and punctuation. */
export function containsSearchWords(texts, searchText) {
  const searchedText = normalizeText(texts.join(' '));

  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}

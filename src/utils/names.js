const nameCollator = new Intl.Collator();

const splitName = (displayName) => displayName.trim().split(/\s+/);

export const getFirstName = (displayName) => splitName(displayName)[0];

export function getInitials(displayName) {
  const [firstWord, ...otherWords] = splitName(displayName);

  return [firstWord, ...otherWords.slice(-1)].map(([letter]) => letter.toUpperCase()).join('');
}

export const compareByName = (first, second) => nameCollator.compare(first.displayName, second.displayName);

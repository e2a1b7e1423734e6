// Code holds instants as epoch milliseconds, and Firestore holds them as timestamps.
// The name of every instant field ends in "At", and instant fields are at the top level of a document.

export const mapFields = (fields, convertValue) =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, convertValue(name, value)]));

export const encodeValue = (fieldName, value) =>
  fieldName.endsWith('At') && typeof value === 'number' ? new Date(value) : value;

export const encodeFields = (fields) => mapFields(fields, encodeValue);

const decodeValue = (fieldName, value) =>
  typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value;

/** Returns the fields and id of a client or Admin SDK snapshot, or null when the document does not exist. */
export function decodeSnapshot(snapshot) {
  const fields = snapshot.data();

  return fields ? { ...mapFields(fields, decodeValue), id: snapshot.id } : null;
}

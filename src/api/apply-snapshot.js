import { decodeSnapshot } from '@bendwell/domain/documents';

/**
 * Returns a listener's documents, given those of its previous snapshot. An unchanged result of a query keeps its
 * object, so that a memoised row does not render again.
 */
export function applySnapshot(previousDocuments, snapshot) {
  if (!snapshot.query) {
    return snapshot.exists() ? [decodeSnapshot(snapshot)] : [];
  }

  const documents = [...previousDocuments];

  for (const { doc, newIndex, oldIndex, type } of snapshot.docChanges()) {
    if (type !== 'added') {
      documents.splice(oldIndex, 1);
    }

    if (type !== 'removed') {
      documents.splice(newIndex, 0, decodeSnapshot(doc));
    }
  }

  return documents;
}

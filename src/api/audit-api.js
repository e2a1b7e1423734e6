const PAGE_SIZE = 25;

/** Returns { events, hasNextPage }, newest first, after lastEvent if given. patientId limits it to one patient. */
export async function readAuditPage(firebase, { lastEvent, patientId }) {
  const events = await firebase.readDocuments({
    collection: 'auditEvents',
    where: patientId ? [['patientId', '==', patientId]] : [],
    // The events of one transaction share createdAt, so the id completes the cursor.
    orderBy: [
      ['createdAt', 'desc'],
      ['__name__', 'desc'],
    ],
    startAfter: lastEvent && [lastEvent.createdAt, lastEvent.id],
    limit: PAGE_SIZE + 1,
  });

  return { events: events.slice(0, PAGE_SIZE), hasNextPage: events.length > PAGE_SIZE };
}

export const createRevisionsQuery = (patientId, recordId) => ({
  collection: `patients/${patientId}/recordRevisions`,
  where: [['recordId', '==', recordId]],
});

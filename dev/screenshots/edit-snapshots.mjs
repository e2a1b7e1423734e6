/**
 * Passes each listener's documents through editDocuments(documents, query), and leaves the server's data alone.
 * Call it once, before sign-in. It lasts until the page reloads.
 */
export async function editSnapshots(page, editDocuments) {
  await page.exposeFunction('editDocuments', editDocuments);
  await page.evaluate(() => {
    const { firebase } = window.bendwell.services;
    const { subscribeToDocuments } = firebase;

    firebase.subscribeToDocuments = (query, onDocuments, onError) =>
      subscribeToDocuments(query, (documents) => window.editDocuments(documents, query).then(onDocuments), onError);
  });
}

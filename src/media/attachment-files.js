/** The name in app storage of a message's file until it is sent. Sign-out keeps this directory, as it keeps the outbox. */
export const getAttachmentName = (mediaKey) => `outbox/${mediaKey}`;

/** Returns null when the file has been sent or is missing. */
export async function findAttachmentUri(fileSystem, mediaKey) {
  const file = await fileSystem.getFile(getAttachmentName(mediaKey));

  return file?.uri ?? null;
}

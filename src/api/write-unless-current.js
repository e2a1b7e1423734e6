import { AppError } from '@/errors/app-error';

/**
 * Writes without reading first, because the rules deny a write that would replace a current document.
 * Returns null after writing, or the stored document when isCurrent(storedDocument) explains the denial.
 */
export async function writeUnlessCurrent(firebase, { fields, isCurrent, path, serverTimeField, signal }) {
  async function writeDocument() {
    if (signal.aborted) {
      throw new AppError('cancelled', 'The item was removed, or the account changed, before the write');
    }

    await firebase.writeDocument(path, fields, { serverTimeField });

    return null;
  }

  try {
    return await writeDocument();
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }

    // A stale token is denied too.
    await firebase.refreshToken();

    const storedDocument = await firebase.readDocument(path);

    return storedDocument && isCurrent(storedDocument) ? storedDocument : writeDocument();
  }
}

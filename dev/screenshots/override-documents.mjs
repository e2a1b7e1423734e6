import { editSnapshots } from './edit-snapshots.mjs';

/**
 * Returns a scene that runs `steps` as `login`. `overrides` maps the last segment of a collection's path to the fields
 * that each of its documents takes in the page, or to null for no documents.
 */
export const createOverrideScene = ({ login, name, overrides, steps }) => ({
  name,
  login: null,
  async steps(preview) {
    await editSnapshots(preview.page, (documents, query) => {
      const fields = overrides[query.collection?.split('/').at(-1)];

      return fields === null ? [] : documents.map((storedDocument) => ({ ...storedDocument, ...fields }));
    });
    await preview.signIn(login);
    await steps(preview);
  },
});

import { sendUploadRequest } from '@/media/send-upload-request';

const describeBlob = (blob) => ({ uri: URL.createObjectURL(blob), size: blob.size });

const fetchBlob = async (url) => (await fetch(url)).blob();

/** Holds the fake file system's files in Cache Storage, so they survive a reload and open with the network off. */
export function createBrowserFileBackend(deviceName) {
  const openCache = () => window.caches.open(`${deviceName}:files`);
  // A file keeps one object URL, as it keeps one URI on a phone.
  const filesByName = new Map();

  return {
    sendUploadRequest,
    readUri: (uri) => fetchBlob(uri).catch(() => null),
    loadSample: async (fileName) => describeBlob(await fetchBlob(`/samples/${fileName}`)),

    async getFile(name) {
      const cache = await openCache();
      const response = await cache.match(`/${name}`);

      if (response && !filesByName.has(name)) {
        filesByName.set(name, describeBlob(await response.blob()));
      }

      return response ? filesByName.get(name) : null;
    },

    async writeFile(name, blob) {
      const cache = await openCache();

      await cache.put(`/${name}`, new Response(blob));
      filesByName.delete(name);
    },

    async removeFile(name) {
      const cache = await openCache();

      await cache.delete(`/${name}`);
      filesByName.delete(name);
    },

    async listFileNames() {
      const cache = await openCache();
      const requests = await cache.keys();

      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
  };
}

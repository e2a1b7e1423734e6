import { createFakeMediaServer } from './fake-media-server.js';

const { hostname, port } = new URL(process.env.FAKE_MEDIA_STORE_URL);

createFakeMediaServer(process.env.FAKE_MEDIA_STORE_DIRECTORY).listen(Number(port), hostname);

// CommonJS, because Node scripts, Jest and Metro all load this file.
const HOST = '127.0.0.1';
// The Firebase CLI never contacts a real project whose id starts with "demo-".
const PROJECT_ID = 'demo-bendwell';

const BASE_PORTS = {
  auth: 9099,
  eventarc: 9299,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  functionsInspector: 9230,
  hub: 4400,
  logging: 4500,
  media: 9199,
  preview: 8081,
  tasks: 9499,
};

const createEnvironment = (name, portOffset) => ({
  name,
  ports: Object.fromEntries(Object.entries(BASE_PORTS).map(([service, port]) => [service, port + portOffset])),
});

/** Each environment has its own ports, so that all three can run at once. */
const ENVIRONMENTS = {
  dev: createEnvironment('dev', 0),
  test: createEnvironment('test', 10_000),
  e2e: createEnvironment('e2e', 20_000),
};

/** Returns the variables that point firebase-admin, the rules test library and the media fakes at an environment. */
const getEmulatorVariables = ({ ports }) => ({
  FAKE_MEDIA_STORE_URL: `http://${HOST}:${ports.media}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIREBASE_EMULATOR_HUB: `${HOST}:${ports.hub}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  // Without this, Google's auth library probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
});

const getPreviewUrl = ({ ports }) => `http://localhost:${ports.preview}/preview.html`;

module.exports = { ENVIRONMENTS, getEmulatorVariables, getPreviewUrl, HOST, PROJECT_ID };

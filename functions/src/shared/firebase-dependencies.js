import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDatabase } from './database.js';

export const createFirebaseDependencies = (app) => ({
  auth: getAuth(app),
  database: createDatabase(getFirestore(app)),
});

import { addProvider } from '../../../functions/src/staff/add-provider.js';
import { createFirstAdmin } from '../../../functions/src/staff/create-first-admin.js';
import { DEV_PASSWORD, LOGINS } from '../logins.js';
import { STAFF } from '../people.js';
import { setDevPassword } from '../set-dev-password.js';

export async function seedStaff(context, { adminId, startedAt }) {
  const adminContext = { ...context, callerId: adminId, now: startedAt };
  const { email, userId } = LOGINS.unenrolled;

  await createFirstAdmin(adminContext, STAFF.nurse);
  await addProvider(adminContext, STAFF.physiotherapist);
  await addProvider(adminContext, STAFF.surgeon);
  await Promise.all(Object.values(STAFF).map((provider) => setDevPassword(context, provider)));
  await context.auth.createUser({ uid: userId, email, password: DEV_PASSWORD });
}

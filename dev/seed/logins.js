// The browser preview imports this file, so it imports nothing.
export const DEV_PASSWORD = 'bendwell-dev';

export const LOGINS = {
  patient: { userId: 'margaret-ellison', displayName: 'Margaret Ellison', email: 'patient@bendwell.test' },
  family: { userId: 'helen-ellison', displayName: 'Helen Ellison', email: 'family@bendwell.test' },
  provider: { userId: 'priya-nair', displayName: 'Priya Nair', email: 'provider@bendwell.test' },
  admin: { userId: 'tom-okafor', displayName: 'Tom Okafor', email: 'admin@bendwell.test' },
  unenrolled: { userId: 'sam-rivers', displayName: 'Sam Rivers', email: 'unenrolled@bendwell.test' },
};

export function createFakeCrashReporter() {
  const reports = [];

  return {
    captureError(error, { source }) {
      reports.push({ error, source });
    },

    getReports: () => [...reports],
  };
}

/** `value` is YYYY-MM-DD or HH:mm. */
async function pickDateTime(app, label, value) {
  await app.pressControl(new RegExp(`^${label}:`));
  await app.enterText('Picker value', value);
  await app.pressControl('Done');
}

/** Starts on the patient's Calls screen. */
export async function sendCallRequest(app, { date, reason }) {
  await app.pressControl('Request consultation');
  await pickDateTime(app, 'Preferred date', date);
  await app.pressControl('Morning', 'radio');
  await app.enterText('What would you like to talk about?', reason);
  await app.pressControl('Send request');
}

/** Starts on the Schedule form, with a patient chosen. */
export async function submitCallTime(app, { date, time }) {
  await pickDateTime(app, 'Date', date);
  await pickDateTime(app, 'Start time', time);
  await app.pressControl('Schedule call');
}

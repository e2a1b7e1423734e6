export const openMessagesTab = (app) => app.pressControl(/^Messages/, 'tab');

export async function sendText(app, text) {
  await app.enterText('Write a message', text);
  await app.pressControl('Send');
}

/** optionName is a row of the attachment sheet, such as "Take a photo". */
export async function attachFile(app, optionName) {
  await app.pressControl('Add a photo or video');
  await app.pressControl(optionName);
}

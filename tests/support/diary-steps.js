import { fireEvent } from '@testing-library/react-native';

export async function openDiary(app) {
  await app.pressControl('Diary, Due');
  await app.findByText('How is your pain today?');
}

const setPain = async (app, pain) =>
  fireEvent(await app.findByTestId('pain-slider', { includeHiddenElements: true }), 'slidingComplete', pain);

/** Answers every required question. Each function question scores 2. */
export async function answerDiary(app, { pain = 3, walkMinutes = '25' } = {}) {
  await setPain(app, pain);
  await app.enterText('Minutes walked', walkMinutes);
  app.getAllByLabelText(/: 2, Hard work$/).forEach((choice) => fireEvent.press(choice));
}

/** Goes from Home to the confirmation of today's new entry. */
export async function saveDiary(app, answers) {
  await openDiary(app);
  await answerDiary(app, answers);
  await app.pressControl('Save diary');
  await app.findByText('Diary saved');
}

import { waitFor } from '@testing-library/react-native';

import { sendCallRequest, submitCallTime } from '../support/call-steps';
import { openApp, setAppState } from '../support/open-app';
import { buildCall, buildRequest } from '../support/sample-consultations';
import { buildPatient, NOW, TODAY, toInstant } from '../support/sample-study';

async function openCalls(role, documents) {
  const app = await openApp(role, documents);

  await app.pressControl('Calls', role === 'provider' ? 'tab' : 'button');

  return app;
}

/** Leaves the clock just short of `time`, so that the screen's own timer has to pass it. */
function approachTime(app, time) {
  app.services.clock.setTime(toInstant(`${TODAY}T${time}`) - 200);
  setAppState('active');
}

describe('Home', () => {
  test('offers Join when it stays open until 10 minutes before the start', async () => {
    const app = await openApp('patient', buildCall('14:30'));

    await app.findByText('Today at 14:30');
    expect(app.queryByText('Join call')).not.toBeOnTheScreen();
    approachTime(app, '14:20');

    expect(await app.findByText('Join call')).toBeOnTheScreen();
  });

  test('moves on to the next call when it stays open past the completion of one', async () => {
    const app = await openApp('patient', { ...buildCall('10:00'), ...buildCall('14:30', { id: 'later' }) });

    await app.findByText('Today at 10:00');
    approachTime(app, '11:00');

    expect(await app.findByText('Today at 14:30')).toBeOnTheScreen();
  });

  test('offers a call whose Join has opened in place of an earlier one that nobody ended', async () => {
    const app = await openApp('patient', { ...buildCall('09:15'), ...buildCall('10:05', { id: 'rebooked' }) });

    expect(await app.findByText('Today at 10:05')).toBeOnTheScreen();
  });

  test('listens to open consultations only', async () => {
    const app = await openApp('patient');
    const queries = app.services.firebase.getListeners().map(({ query }) => query);

    expect(queries.filter(({ collection }) => collection === 'consultations')).toMatchObject([
      { where: expect.arrayContaining([['status', 'in', ['requested', 'scheduled']]]) },
    ]);
  });
});

describe('Calls for a patient and family', () => {
  test('a call is finished when the screen stays open past its completion', async () => {
    const app = await openCalls('patient', buildCall('10:00'));

    approachTime(app, '11:00');

    expect(await app.findByText('Finished')).toBeOnTheScreen();
    expect(app.queryByText('Join call')).not.toBeOnTheScreen();
  });

  test('a declined request shows its note', async () => {
    const app = await openCalls(
      'patient',
      buildRequest({ status: 'declined', declineNote: 'Please phone us', closedAt: NOW }),
    );

    expect(await app.findByText('Please phone us')).toBeOnTheScreen();
  });

  test('a request made offline is kept in the form', async () => {
    const app = await openCalls('patient');

    app.services.networkMonitor.setOnline(false);
    await sendCallRequest(app, { date: '2027-03-22', reason: 'My knee is stiff' });

    expect(await app.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(app.getByDisplayValue('My knee is stiff')).toBeOnTheScreen();
  });

  test('the patient cancels a call after confirming', async () => {
    const app = await openCalls('patient', buildCall('14:30'));

    await app.pressControl('Today, 14:30 to 15:00');
    await app.pressControl('Cancel call');
    await app.pressControl('Yes, cancel it');
    await app.findByText('Call cancelled');

    expect(app.services.firebase.callFunction).toHaveBeenCalledWith('cancelConsultation', { consultationId: 'call' });
  });

  test('family can neither request nor cancel', async () => {
    const app = await openCalls('family', buildCall('14:30'));

    await app.findByText('Coming up');
    expect(app.queryByText('Request consultation')).not.toBeOnTheScreen();
    await app.pressControl('Today, 14:30 to 15:00');
    await app.findByText('Who is invited');

    expect(app.queryByText('Cancel call')).not.toBeOnTheScreen();
  });

  test('a withdrawn patient cannot request', async () => {
    const app = await openCalls('patient', buildPatient({ status: 'withdrawn' }));

    await app.findByText('Calls can no longer be arranged.');

    expect(app.queryByText('Request consultation')).not.toBeOnTheScreen();
  });
});

describe('Calls for a provider', () => {
  test('a request is declined with a note', async () => {
    const app = await openCalls('provider', buildRequest());

    await app.pressControl('Decline');
    await app.enterText('Note for Margaret', ' Please phone us ');
    await app.pressControl('Decline and send note');

    await waitFor(() =>
      expect(app.services.firebase.callFunction).toHaveBeenCalledWith('declineConsultation', {
        consultationId: 'request',
        declineNote: 'Please phone us',
      }),
    );
  });

  test('a start that has passed is refused beside the time', async () => {
    const app = await openCalls('provider', buildRequest());

    await app.pressControl('Approve and set time');
    await submitCallTime(app, { date: TODAY, time: '09:00' });

    expect(await app.findByText('Choose a time that has not passed')).toBeOnTheScreen();
  });

  test("Patient detail gives the patient's own time when it differs", async () => {
    const startAt = Date.parse('2027-03-22T10:00Z');
    const app = await openApp('provider', {
      ...buildPatient({ timeZone: 'Asia/Kathmandu' }),
      ...buildCall('10:00', { startAt, endAt: Date.parse('2027-03-22T10:30Z') }),
    });

    await app.pressControl('Margaret Ellison');
    await app.pressControl('Calls', 'tab');

    expect(await app.findByText('Mon 15:45 for Margaret')).toBeOnTheScreen();
  });
});

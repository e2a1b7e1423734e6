import moment from 'moment';

import { outboxItemQueued } from '@/store/outbox-slice';
import { selectUser } from '@/store/session-slice';

/** Queues a new or edited record of the signed-in patient. previousRecord is the version that it replaces, if any. */
export const queueRecord =
  ({ kind, id, values, previousRecord }) =>
  (dispatch, getState, { clock }) => {
    const user = selectUser(getState());
    const now = clock.getTime();
    const fields = {
      ...values,
      createdAt: previousRecord?.createdAt ?? now,
      // The edit must win even if the phone's clock has stepped back.
      updatedAt: Math.max(now, (previousRecord?.updatedAt ?? 0) + 1),
      // In UTC moment returns -0, which Firestore would store as a double.
      utcOffsetMinutes: previousRecord?.utcOffsetMinutes ?? (moment(now).utcOffset() || 0),
    };

    dispatch(outboxItemQueued({ ownerId: user.id, patientId: user.patientId, kind, id, fields }));
  };

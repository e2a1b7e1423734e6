import { canRoleTransition } from '@bendwell/domain/consultations';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { CallHeader } from '@/components/calls/call-header';
import { CallToolbar } from '@/components/calls/call-toolbar';
import { LeaveCallDialog } from '@/components/calls/leave-call-dialog';
import { ParticipantGrid } from '@/components/calls/participant-grid';
import { Column } from '@/components/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useScreenAwake } from '@/hooks/use-screen-awake';
import { selectUser } from '@/store/session-slice';
import { useColors } from '@/theme';
import { getMember } from '@/utils/format-consultation';

/** Returns counterpartId, unless only other people have joined: "Connected" must not name someone who is absent. */
function getHeaderUserId(participants, counterpartId) {
  const participant = participants.find(({ userId }) => userId === counterpartId) ?? participants[0];

  return participant?.userId ?? counterpartId;
}

export function OngoingCall({ call, callState, isOnline, patient, onEnd, onLeave }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { role } = useSelector(selectUser);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const canEndCall = canRoleTransition(role, 'complete');
  const counterpartId = role === 'provider' ? patient.userId : call.providerUserId;
  const headerMember = getMember(patient, getHeaderUserId(callState.participants, counterpartId));
  // The service is idle while the permissions are being checked.
  const status = callState.status === 'idle' ? 'connecting' : callState.status;

  const openDialog = () => setIsDialogOpen(true);

  useScreenAwake();
  useAndroidBack(openDialog);

  return (
    <Column
      flex={1}
      style={{ backgroundColor: colors.callBackground, paddingBottom: insets.bottom, paddingTop: insets.top }}
    >
      <CallHeader isOnline={isOnline} member={headerMember} status={status} />
      <ParticipantGrid callState={callState} counterpartId={counterpartId} patient={patient} />
      <CallToolbar callState={callState} onHangUp={canEndCall ? openDialog : onLeave} />
      {isDialogOpen ? (
        <LeaveCallDialog
          call={call}
          canEndCall={canEndCall}
          onDismiss={() => setIsDialogOpen(false)}
          onEnd={onEnd}
          onLeave={onLeave}
        />
      ) : null}
    </Column>
  );
}

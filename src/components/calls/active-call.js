import { canRoleTransition } from '@bendwell/domain/consultations';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { CallControls } from '@/components/calls/call-controls';
import { CallHeader } from '@/components/calls/call-header';
import { LeaveCallDialog } from '@/components/calls/leave-call-dialog';
import { ParticipantGrid } from '@/components/calls/participant-grid';
import { Column } from '@/components/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { selectUser } from '@/store/session-slice';
import { useColors } from '@/theme';
import { getMember } from '@/utils/format-consultation';

export function ActiveCall({ call, callState, isOnline, patient, onEnd, onLeave }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { role } = useSelector(selectUser);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const canEndCall = canRoleTransition(role, 'complete');
  const counterpartId = role === 'provider' ? patient.userId : call.providerUserId;
  // The service is idle while the permissions are being checked.
  const status = callState.status === 'idle' ? 'connecting' : callState.status;

  const openDialog = () => setIsDialogOpen(true);

  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAndroidBack(openDialog);

  return (
    <Column
      flex={1}
      style={{ backgroundColor: colors.callBackground, paddingBottom: insets.bottom, paddingTop: insets.top }}
    >
      <CallHeader isOnline={isOnline} member={getMember(patient, counterpartId)} status={status} />
      <ParticipantGrid callState={callState} counterpartId={counterpartId} patient={patient} />
      <CallControls callState={callState} onHangUp={canEndCall ? openDialog : onLeave} />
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

import { useSelector } from 'react-redux';

import { PatientTabs } from '@/navigation/patient-tabs';
import { ROUTES } from '@/navigation/routes';
import { ScreenStack, Stack } from '@/navigation/screen-stack';
import { AccountLoadingScreen } from '@/screens/auth/account-loading-screen';
import { CallScreen } from '@/screens/calls/call-screen';
import { CallsScreen } from '@/screens/calls/calls-screen';
import { ConsultationScreen } from '@/screens/calls/consultation-screen';
import { RequestConsultationScreen } from '@/screens/calls/request-consultation-screen';
import { DiaryHistoryScreen } from '@/screens/diary/diary-history-screen';
import { DiarySavedScreen } from '@/screens/diary/diary-saved-screen';
import { DiaryScreen } from '@/screens/diary/diary-screen';
import { DownloadsScreen } from '@/screens/exercises/downloads-screen';
import { GuidedSessionScreen } from '@/screens/exercises/guided-session-screen';
import { PrescribedExerciseScreen } from '@/screens/exercises/prescribed-exercise-screen';
import { HelpScreen } from '@/screens/help/help-screen';
import { ArticleScreen } from '@/screens/learn/article-screen';
import { MeasureResultScreen } from '@/screens/measure/measure-result-screen';
import { MeasureScreen } from '@/screens/measure/measure-screen';
import { MediaViewerScreen } from '@/screens/media/media-viewer-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';
import { selectOwnPatient } from '@/store/patients-slice';

/** The screens of a patient and of their family. */
export function PatientNavigator() {
  const hasPatient = useSelector((state) => selectOwnPatient(state) !== null);

  if (!hasPatient) {
    // The key unmounts the other screens at once. They would otherwise animate out, and render without a patient.
    return (
      <ScreenStack key="accountLoading">
        <Stack.Screen component={AccountLoadingScreen} name={ROUTES.accountLoading} />
      </ScreenStack>
    );
  }

  return (
    <ScreenStack>
      <Stack.Screen component={PatientTabs} name={ROUTES.tabs} />
      <Stack.Screen component={SettingsScreen} name={ROUTES.settings} />
      <Stack.Screen component={MediaViewerScreen} name={ROUTES.mediaViewer} options={{ gestureEnabled: false }} />
      <Stack.Screen component={DownloadsScreen} name={ROUTES.downloads} />
      <Stack.Screen component={PrescribedExerciseScreen} name={ROUTES.exerciseDetail} />
      <Stack.Screen component={GuidedSessionScreen} name={ROUTES.guidedSession} options={{ gestureEnabled: false }} />
      <Stack.Screen component={ArticleScreen} name={ROUTES.article} />
      <Stack.Screen component={HelpScreen} name={ROUTES.help} />
      <Stack.Screen component={DiaryScreen} name={ROUTES.diary} options={{ gestureEnabled: false }} />
      <Stack.Screen component={DiarySavedScreen} name={ROUTES.diarySaved} />
      <Stack.Screen component={DiaryHistoryScreen} name={ROUTES.diaryHistory} />
      <Stack.Screen component={CallsScreen} name={ROUTES.calls} />
      <Stack.Screen component={RequestConsultationScreen} name={ROUTES.requestConsultation} />
      <Stack.Screen component={ConsultationScreen} name={ROUTES.consultation} />
      <Stack.Screen component={CallScreen} name={ROUTES.call} options={{ gestureEnabled: false }} />
      <Stack.Screen component={MeasureScreen} name={ROUTES.measure} options={{ gestureEnabled: false }} />
      <Stack.Screen component={MeasureResultScreen} name={ROUTES.measureResult} />
    </ScreenStack>
  );
}

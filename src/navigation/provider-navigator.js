import { ADMIN_SCREENS } from '@/navigation/admin-screens';
import { ProviderTabs } from '@/navigation/provider-tabs';
import { ROUTES } from '@/navigation/routes';
import { ScreenStack, Stack } from '@/navigation/screen-stack';
import { CallScreen } from '@/screens/calls/call-screen';
import { ConsultationScreen } from '@/screens/calls/consultation-screen';
import { DeclineRequestScreen } from '@/screens/calls/decline-request-screen';
import { PatientPickerScreen } from '@/screens/calls/patient-picker-screen';
import { ScheduleCallScreen } from '@/screens/calls/schedule-call-screen';
import { ArticleScreen } from '@/screens/learn/article-screen';
import { LibraryExerciseScreen } from '@/screens/library/library-exercise-screen';
import { MediaViewerScreen } from '@/screens/media/media-viewer-screen';
import { PatientDetailScreen } from '@/screens/patients/patient-detail-screen';
import { PatientDiaryEntryScreen } from '@/screens/patients/patient-diary-entry-screen';
import { ExercisePickerScreen } from '@/screens/plan/exercise-picker-screen';
import { PlanEditorScreen } from '@/screens/plan/plan-editor-screen';
import { PlanVersionScreen } from '@/screens/plan/plan-version-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';

export function ProviderNavigator({ user }) {
  return (
    <ScreenStack>
      <Stack.Screen component={ProviderTabs} name={ROUTES.tabs} />
      <Stack.Screen component={SettingsScreen} name={ROUTES.settings} />
      <Stack.Screen component={MediaViewerScreen} name={ROUTES.mediaViewer} options={{ gestureEnabled: false }} />
      <Stack.Screen component={PatientDetailScreen} name={ROUTES.patientDetail} />
      <Stack.Screen component={PatientDiaryEntryScreen} name={ROUTES.patientDiaryEntry} />
      <Stack.Screen component={PlanEditorScreen} name={ROUTES.planEditor} />
      <Stack.Screen component={PlanVersionScreen} name={ROUTES.planVersion} />
      <Stack.Screen component={ExercisePickerScreen} name={ROUTES.exercisePicker} />
      <Stack.Screen component={LibraryExerciseScreen} name={ROUTES.libraryExercise} />
      <Stack.Screen component={ArticleScreen} name={ROUTES.article} />
      <Stack.Screen component={ScheduleCallScreen} name={ROUTES.scheduleCall} />
      <Stack.Screen component={PatientPickerScreen} name={ROUTES.patientPicker} />
      <Stack.Screen component={DeclineRequestScreen} name={ROUTES.declineRequest} />
      <Stack.Screen component={ConsultationScreen} name={ROUTES.consultation} />
      <Stack.Screen component={CallScreen} name={ROUTES.call} options={{ gestureEnabled: false }} />
      {user.isAdmin ? ADMIN_SCREENS : null}
    </ScreenStack>
  );
}

import { ROUTES } from '@/navigation/routes';
import { Stack } from '@/navigation/screen-stack';
import { AccessChangeScreen } from '@/screens/admin/access-change-screen';
import { AddProviderScreen } from '@/screens/admin/add-provider-screen';
import { AssignProvidersScreen } from '@/screens/admin/assign-providers-screen';
import { AuditTrailScreen } from '@/screens/admin/audit-trail-screen';
import { EditFamilyMemberScreen } from '@/screens/admin/edit-family-member-screen';
import { EditPatientScreen } from '@/screens/admin/edit-patient-screen';
import { EditProviderScreen } from '@/screens/admin/edit-provider-screen';
import { EnrolPatientScreen } from '@/screens/admin/enrol-patient-screen';
import { LinkFamilyMemberScreen } from '@/screens/admin/link-family-member-screen';
import { NewPasswordScreen } from '@/screens/admin/new-password-screen';
import { ParticipantScreen } from '@/screens/admin/participant-screen';
import { ParticipantsScreen } from '@/screens/admin/participants-screen';
import { StaffMemberScreen } from '@/screens/admin/staff-member-screen';
import { StaffScreen } from '@/screens/admin/staff-screen';
import { StudyExportScreen } from '@/screens/admin/study-export-screen';
import { StudySettingsScreen } from '@/screens/admin/study-settings-screen';
import { TimeZonePickerScreen } from '@/screens/admin/time-zone-picker-screen';
import { ExerciseEditorScreen } from '@/screens/library/exercise-editor-screen';
import { ResourceEditorScreen } from '@/screens/library/resource-editor-screen';

/** An element, because a navigator accepts only screens, groups and fragments as its children. */
export const ADMIN_SCREENS = (
  <>
    <Stack.Screen component={ParticipantsScreen} name={ROUTES.participants} />
    <Stack.Screen component={ParticipantScreen} name={ROUTES.participant} />
    <Stack.Screen component={StaffScreen} name={ROUTES.staff} />
    <Stack.Screen component={StaffMemberScreen} name={ROUTES.staffMember} />
    <Stack.Screen component={AuditTrailScreen} name={ROUTES.auditTrail} />
    <Stack.Screen component={TimeZonePickerScreen} name={ROUTES.timeZonePicker} />
    <Stack.Group screenOptions={{ gestureEnabled: false }}>
      <Stack.Screen component={EnrolPatientScreen} name={ROUTES.enrolPatient} />
      <Stack.Screen component={EditPatientScreen} name={ROUTES.editPatient} />
      <Stack.Screen component={AssignProvidersScreen} name={ROUTES.assignProviders} />
      <Stack.Screen component={LinkFamilyMemberScreen} name={ROUTES.linkFamilyMember} />
      <Stack.Screen component={EditFamilyMemberScreen} name={ROUTES.editFamilyMember} />
      <Stack.Screen component={AddProviderScreen} name={ROUTES.addProvider} />
      <Stack.Screen component={EditProviderScreen} name={ROUTES.editProvider} />
      <Stack.Screen component={AccessChangeScreen} name={ROUTES.accessChange} />
      <Stack.Screen component={NewPasswordScreen} name={ROUTES.newPassword} />
      <Stack.Screen component={ExerciseEditorScreen} name={ROUTES.exerciseEditor} />
      <Stack.Screen component={ResourceEditorScreen} name={ROUTES.resourceEditor} />
      <Stack.Screen component={StudySettingsScreen} name={ROUTES.studySettings} />
      <Stack.Screen component={StudyExportScreen} name={ROUTES.studyExport} />
    </Stack.Group>
  </>
);

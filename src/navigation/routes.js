export const ROUTES = {
  // Signed out
  signIn: 'SignIn',
  resetPassword: 'ResetPassword',
  changePassword: 'ChangePassword',

  // Every role
  tabs: 'Tabs',
  settings: 'Settings',
  mediaViewer: 'MediaViewer',

  // Patient and family
  accountLoading: 'AccountLoading',
  home: 'Home',
  exercises: 'Exercises',
  exerciseDetail: 'ExerciseDetail',
  guidedSession: 'GuidedSession',
  downloads: 'Downloads',
  progress: 'Progress',
  messages: 'Messages',
  learn: 'Learn',
  calls: 'Calls',
  measure: 'Measure',
  measureResult: 'MeasureResult',
  diary: 'Diary',
  diaryHistory: 'DiaryHistory',
  diarySaved: 'DiarySaved',
  help: 'Help',

  // Provider
  patients: 'Patients',
  library: 'Library',
  admin: 'Admin',
  patientDetail: 'PatientDetail',
  patientDiaryEntry: 'PatientDiaryEntry',
  planEditor: 'PlanEditor',
  planVersion: 'PlanVersion',
  exercisePicker: 'ExercisePicker',

  // Admin
  participants: 'Participants',
  participant: 'Participant',
  enrolPatient: 'EnrolPatient',
  editPatient: 'EditPatient',
  assignProviders: 'AssignProviders',
  linkFamilyMember: 'LinkFamilyMember',
  staff: 'Staff',
  staffMember: 'StaffMember',
  addProvider: 'AddProvider',
  editProvider: 'EditProvider',
  accessChange: 'AccessChange',
  newPassword: 'NewPassword',
  studySettings: 'StudySettings',
  timeZonePicker: 'TimeZonePicker',
  auditTrail: 'AuditTrail',
  studyExport: 'StudyExport',
};

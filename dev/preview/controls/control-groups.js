import { AccountControls } from './account-controls';
import { CallControls } from './call-controls';
import { ClockControls } from './clock-controls';
import { ConnectionControls } from './connection-controls';
import { DeviceControls } from './device-controls';
import { FontScaleControls } from './font-scale-controls';
import { MediaPickerControls, MediaStoreControls } from './media-controls';
import { MotionControls } from './motion-controls';
import { NotificationControls, ReminderControls } from './notification-controls';
import { PermissionControls } from './permission-controls';
import { ShareControls } from './share-controls';
import { SpeechControls } from './speech-controls';

/** In display order. Each is a React DOM component whose props are the result of createPreview. */
export const CONTROL_GROUPS = [
  AccountControls,
  ConnectionControls,
  DeviceControls,
  ClockControls,
  NotificationControls,
  ReminderControls,
  FontScaleControls,
  MotionControls,
  SpeechControls,
  ShareControls,
  MediaStoreControls,
  MediaPickerControls,
  PermissionControls,
  CallControls,
];

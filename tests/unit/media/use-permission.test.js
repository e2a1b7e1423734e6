import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { usePermission } from '@/hooks/use-permission';
import { ServicesContext } from '@/services/services-context';

import { createFakePermissions } from '../../../dev/fakes/fake-permissions';

let permissions;

beforeEach(() => {
  permissions = createFakePermissions();
});

function renderCameraPermission() {
  const services = { permissions };
  const Wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

  return renderHook(() => usePermission('camera'), { wrapper: Wrapper }).result;
}

it('does not treat a permission that has not been asked for as denied', async () => {
  const result = renderCameraPermission();

  await act(async () => {});

  expect(result.current.isDenied).toBe(false);
});

it('is denied after the user refuses the prompt', async () => {
  const result = renderCameraPermission();

  permissions.setPromptAnswer('camera', 'denied');
  await act(result.current.requestAccess);

  expect(result.current.isDenied).toBe(true);
});

it('checks again on return from system settings', async () => {
  permissions.setStatus('camera', 'denied');
  const result = renderCameraPermission();

  await waitFor(() => expect(result.current.isDenied).toBe(true));
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  permissions.setStatus('camera', 'granted');
  await act(async () => handleAppStateChange('active'));

  expect(result.current.isDenied).toBe(false);
});

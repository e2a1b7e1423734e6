import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while mounted. */
export function useScreenAwake() {
  // Android rejects the deactivation when the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}

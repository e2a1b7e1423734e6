import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { usePermission } from '@/hooks/use-permission';

const CAPTURE_PERMISSION_NAMES = ['camera', 'microphone'];

/**
 * A denied camera or microphone disables every kind of attachment. deniedName is that permission, if any.
 * requestAccess(names) asks for each in turn, and resolves true when an attachment may be made.
 * hasRequested lasts until the screen loses focus, so that someone who only writes text is not reminded of a denial.
 */
export function useAttachmentPermissions() {
  const [hasRequested, setHasRequested] = useState(false);
  const permissionsByName = {
    camera: usePermission('camera'),
    microphone: usePermission('microphone'),
    photoLibrary: usePermission('photoLibrary'),
  };
  const deniedNames = CAPTURE_PERMISSION_NAMES.filter((name) => permissionsByName[name].isDenied);

  useFocusEffect(useCallback(() => () => setHasRequested(false), []));

  async function requestAccess(names) {
    setHasRequested(true);

    // Android prompts again after a first denial.
    for (const name of new Set([...deniedNames, ...names])) {
      if (!(await permissionsByName[name].requestAccess())) {
        return false;
      }
    }

    return true;
  }

  return {
    deniedName: deniedNames[0],
    hasRequested,
    isLibraryDenied: permissionsByName.photoLibrary.isDenied,
    requestAccess,
  };
}

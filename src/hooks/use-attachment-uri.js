import { useEffect, useState } from 'react';

import { captureFault } from '@/errors/capture-fault';
import { findAttachmentUri } from '@/media/attachment-files';
import { useServices } from '@/services/services-context';

/** Returns the URI that the attachment's file had in app storage at mount, or null. */
export function useAttachmentUri(mediaKey) {
  const services = useServices();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    findAttachmentUri(services.fileSystem, mediaKey).then(setUri, (error) =>
      captureFault(services, error, 'attachments'),
    );
  }, [mediaKey, services]);

  return uri;
}

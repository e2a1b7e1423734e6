import { AwsV4Signer } from 'aws4fetch';
import { z } from 'zod';

import { requireSettings } from '../shared/require-settings.js';

const bucketUrlSchema = z.url({ protocol: /^https?$/ });

const requireStoreSettings = ({ MEDIA_ACCESS_KEY_ID, MEDIA_BUCKET_URL, MEDIA_REGION, MEDIA_SECRET_ACCESS_KEY }) =>
  requireSettings('media.notConfigured', {
    MEDIA_BUCKET_URL: bucketUrlSchema.safeParse(MEDIA_BUCKET_URL).success,
    MEDIA_REGION,
    MEDIA_ACCESS_KEY_ID,
    MEDIA_SECRET_ACCESS_KEY,
  });

/** Signs URLs for an S3-protocol bucket. Settings are checked at each use, so the functions deploy without them. */
export const createS3UrlSigner = (settings) => ({
  /** The store accepts the URL only with this method and these header values. */
  async signUrl({ method, key, headers, lifetimeSec }) {
    requireStoreSettings(settings);

    const signer = new AwsV4Signer({
      accessKeyId: settings.MEDIA_ACCESS_KEY_ID,
      // Without allHeaders, aws4fetch leaves Content-Type and Content-Length out of the signature.
      allHeaders: true,
      headers,
      method,
      region: settings.MEDIA_REGION,
      secretAccessKey: settings.MEDIA_SECRET_ACCESS_KEY,
      service: 's3',
      signQuery: true,
      url: `${settings.MEDIA_BUCKET_URL.replace(/\/$/, '')}/${key}?X-Amz-Expires=${lifetimeSec}`,
    });
    const { url } = await signer.sign();

    return url.href;
  },
});

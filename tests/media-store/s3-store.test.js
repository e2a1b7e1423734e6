import { createS3UrlSigner } from '../../functions/src/media/s3-url-signer';
import { defineObjectStoreContract } from './object-store-contract';

describe('the S3-protocol store named by the MEDIA_ settings', () => {
  defineObjectStoreContract(createS3UrlSigner(process.env));
});

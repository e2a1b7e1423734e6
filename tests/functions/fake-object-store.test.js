import { createFakeUrlSigner } from '../../dev/media-server/fake-url-signer';
import { defineObjectStoreContract } from '../media-store/object-store-contract';

describe('the fake object store', () => {
  defineObjectStoreContract(createFakeUrlSigner(process.env.FAKE_MEDIA_STORE_URL));
});

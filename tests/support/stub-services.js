import { createFakeServices } from '../../dev/fakes/fake-services';
import { createNodeFileBackend } from '../../dev/fakes/node-file-backend';
import { BASE_DOCUMENTS, NOW, USER_IDS } from './sample-study';
import { createStubFirebase } from './stub-firebase';

/** `role` is a key of USER_IDS, or null for nobody. `documents` add to or replace those of the sample study. */
export function createStubServices(role, documents = {}) {
  const firebase = createStubFirebase({
    documents: { ...BASE_DOCUMENTS, ...documents },
    getTime: () => services.clock.getTime(),
    userId: USER_IDS[role],
  });
  const services = createFakeServices({ fileBackend: createNodeFileBackend(), firebase });

  services.clock.setTime(NOW);

  return services;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- Only the package's React Native build has this export.
import { getReactNativePersistence } from 'firebase/auth';

import { createNativeServices } from '@/adapters/native-services';
import { createFirebaseClient } from '@/api/firebase-client';
import { registerApp } from '@/register-app';

import { connectEmulators } from './connect-emulators';
import { ENVIRONMENTS } from './environments';
import { createFakeCallService } from './fakes/fake-call-service';

const authPersistence = getReactNativePersistence(AsyncStorage);
const firebase = createFirebaseClient(connectEmulators({ authPersistence, ports: ENVIRONMENTS.dev.ports }));

registerApp({ ...createNativeServices({ firebase }), callService: createFakeCallService({ firebase }) });

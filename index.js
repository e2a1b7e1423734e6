import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- Only the package's React Native build has this export.
import { getReactNativePersistence } from 'firebase/auth';

import { createNativeServices } from '@/adapters/native-services';
import { createFirebaseClient } from '@/api/firebase-client';
import { initializeFirebase } from '@/api/initialize-firebase';
import { readBuildSettings } from '@/build-settings';
import { registerApp } from '@/register-app';

const { firebaseConfig, functionsRegion, sentryDsn } = readBuildSettings();
const authPersistence = getReactNativePersistence(AsyncStorage);
const firebase = createFirebaseClient(initializeFirebase({ authPersistence, config: firebaseConfig, functionsRegion }));

registerApp(createNativeServices({ firebase, sentryDsn }));

import { getRandomValues } from 'expo-crypto';
import uuid from 'react-native-uuid';

// react-native-uuid uses Math.random unless it is given random bytes.
export const createId = () => uuid.v4({ random: Array.from(getRandomValues(new Uint8Array(16))) });

import { createFunctions } from '../../functions/src/create-functions.js';
import { createDevDependencies } from './dev-dependencies.js';

export const study = createFunctions(createDevDependencies());

import { ENVIRONMENTS, getEmulatorVariables } from '../../dev/environments';

Object.assign(process.env, getEmulatorVariables(ENVIRONMENTS.test));

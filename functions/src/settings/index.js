import { createCallable } from '../shared/cloud-functions.js';
import { saveStudySettings } from './save-study-settings.js';

export const createSettingsFunctions = (dependencies) => ({
  saveStudySettings: createCallable(dependencies, saveStudySettings),
});

import { createInstance } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';

import admin from '@/i18n/en/admin.json';
import auth from '@/i18n/en/auth.json';
import calls from '@/i18n/en/calls.json';
import common from '@/i18n/en/common.json';
import diary from '@/i18n/en/diary.json';
import exercises from '@/i18n/en/exercises.json';
import help from '@/i18n/en/help.json';
import home from '@/i18n/en/home.json';
import learn from '@/i18n/en/learn.json';
import library from '@/i18n/en/library.json';
import media from '@/i18n/en/media.json';
import messages from '@/i18n/en/messages.json';
import notifications from '@/i18n/en/notifications.json';
import patients from '@/i18n/en/patients.json';
import plan from '@/i18n/en/plan.json';
import progress from '@/i18n/en/progress.json';
import rom from '@/i18n/en/rom.json';
import settings from '@/i18n/en/settings.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  defaultNS: 'common',
  fallbackLng: 'en',
  fallbackNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
  lng: 'en',
  resources: {
    en: {
      admin,
      auth,
      calls,
      common,
      diary,
      exercises,
      help,
      home,
      learn,
      library,
      media,
      messages,
      notifications,
      patients,
      plan,
      progress,
      rom,
      settings,
    },
  },
});

// A refusal from the server carries instants, which "{{startAt, time}}" shows in this phone's time zone.
i18n.services.formatter.add('time', (instant) => moment(instant).format(i18n.t('dates.formats.time')));

import { I18n } from 'i18n-js';

import academy from './strings/academy.js';
import common from './strings/common.js';
import director from './strings/director.js';
import driving from './strings/driving.js';
import errors from './strings/errors.js';
import messages from './strings/messages.js';
import ready from './strings/ready.js';
import recording from './strings/recording.js';
import routes from './strings/routes.js';
import settings from './strings/settings.js';
import signIn from './strings/signIn.js';
import trip from './strings/trip.js';

const TOPICS = {
  academy,
  common,
  director,
  driving,
  errors,
  messages,
  ready,
  recording,
  routes,
  settings,
  signIn,
  trip,
};

const inLanguage = (language) =>
  Object.fromEntries(Object.entries(TOPICS).map(([topic, strings]) => [topic, strings[language]]));

/** Every text, by language and then by topic. */
export const translations = { ko: inLanguage('ko'), en: inLanguage('en') };

const i18n = new I18n(translations, { defaultLocale: 'ko' });

/** The text for a key such as `driving.endTrip`, with its `%{values}` filled in. */
export const translate = (locale, key, values) => i18n.t(key, { ...values, locale });

import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {AppError} from '../../rules/AppError';
import {formatLongDate, formatMoment, formatShortDate} from '../../rules/dates';
import en from './locales/en';
import ja from './locales/ja';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}, ja: {translation: ja}},
  initAsync: false,
  // React draws text as text, and the report escapes its own HTML.
  interpolation: {escapeValue: false},
});

i18n.services.formatter.add('longDate', formatLongDate);
i18n.services.formatter.add('shortDate', formatShortDate);
i18n.services.formatter.add('moment', (moment, language) =>
  formatMoment(moment, language),
);

export function errorMessage(error) {
  return error instanceof AppError
    ? i18n.t(error.messageKey, error.params)
    : i18n.t('common.errors.unexpected');
}

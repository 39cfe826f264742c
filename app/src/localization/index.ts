import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { attempt } from './en/attempt';
import { auth } from './en/auth';
import { common } from './en/common';
import { library } from './en/library';
import { review } from './en/review';

const english = { ...common, ...auth, ...library, ...attempt, ...review, ...account };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React draws strings as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components use `useTranslation`. */
export const t = i18next.t.bind(i18next) as typeof i18next.t;

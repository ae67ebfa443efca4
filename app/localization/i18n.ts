// Hermes lacks Intl.PluralRules, which i18next uses to select `_one` and `_other` keys.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { PRODUCT_NAME } from '../../core/strings'

import { en } from './en'

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders interpolated values as text.
  interpolation: { escapeValue: false, defaultVariables: { productName: PRODUCT_NAME } },
})

// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

/** intl-pluralrules 2.0.1 formats 1000000 as "1,000,000" and then misses the category `many`. */
class UngroupedPluralRules extends Intl.PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

if ('polyfill' in Intl.PluralRules) {
  Object.assign(Intl, { PluralRules: UngroupedPluralRules });
}

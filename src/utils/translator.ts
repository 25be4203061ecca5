import { I18n } from 'i18n-js';

import { en, type MessageKey, type Strings } from '@/lib/strings/en';
import { es } from '@/lib/strings/es';
import type { Language } from '@/lib/types';

type Values = Record<string, string | number>;

export type Translate = (key: MessageKey, values?: Values) => string;

export const STRINGS: Record<Language, Strings> = { en, es };

/** Fills a pattern in one pass, so that a title which looks like a placeholder stays text. */
export function fillPattern(pattern: string, values: Values): string {
  return pattern.replace(/%\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

export function createTranslator(language: Language): Translate {
  // The keys hold dots of their own, so no separator may split them.
  const i18n = new I18n(
    { [language]: STRINGS[language].messages },
    { locale: language, defaultSeparator: '/' }
  );

  // A lookup in i18n-js is slow, so it is asked once for each pattern, which it leaves unfilled.
  i18n.interpolate = (_, pattern) => pattern;
  const patterns: Record<string, string> = {};

  return (key, values) => {
    const count = values?.count as number | undefined;
    const pattern = (patterns[count === undefined ? key : `${key} ${count}`] ??= i18n.t<string>(
      key,
      { count }
    ));
    return values ? fillPattern(pattern, values) : pattern;
  };
}

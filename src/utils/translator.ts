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
  i18n.interpolate = (_, pattern, values) => fillPattern(pattern, values);

  // Each bar and day asks for the same few words, and a lookup in i18n-js is slow.
  const plainMessages: Partial<Record<MessageKey, string>> = {};
  return (key, values) =>
    values ? i18n.t(key, values) : (plainMessages[key] ??= i18n.t<string>(key));
}

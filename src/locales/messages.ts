import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '@/lib/language';

type Singular<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** The dotted paths of a JSON file's texts. */
type KeyOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Singular<Key>
    : `${Key}.${KeyOf<Tree[Key]>}`;
}[keyof Tree & string];

export type Translate<Tree> = (
  key: KeyOf<Tree>,
  values?: Record<string, string | number>,
) => string;
export type Messages<Tree> = (language: Language) => Translate<Tree>;

const i18n = createInstance();
void i18n.init({
  resources: {},
  initAsync: false,
  load: 'currentOnly',
  lng: 'zh-Hant',
  fallbackLng: false,
  // Every text is drawn as text, never parsed as markup.
  interpolation: { escapeValue: false },
});

export function byLanguage<Value>(make: (language: Language) => Value): Record<Language, Value> {
  const entries = LANGUAGES.map((language) => [language, make(language)]);
  return Object.fromEntries(entries) as Record<Language, Value>;
}

/** One feature's texts. They load with the code that imports them, and need no React. */
export function defineMessages<Tree>(
  namespace: string,
  texts: Record<Language, Tree>,
): Messages<Tree> {
  const translators = byLanguage((language): Translate<Tree> => {
    i18n.addResourceBundle(language, namespace, texts[language]);
    const translate = i18n.getFixedT(language, namespace);
    return (key, values) => translate(key as string, { ...values });
  });
  return (language) => translators[language];
}

import { CITIES, type City } from '@/data/cities';
import { LANGUAGES } from '../language';
import { searchKey } from '../text';

export { CITIES, type City };

/** Taiwan writes 台 and 臺 alike, and a pinyin keyboard types ü as v. */
function cityKey(text: string): string {
  return searchKey(text).replace(/臺/g, '台').replace(/v/g, 'u').replace('省', '');
}

let spellings: { city: City; names: string[]; withProvince: string[] }[] | undefined;

function allSpellings(): NonNullable<typeof spellings> {
  return (spellings ??= CITIES.map((city) => {
    const names = [...Object.values(city.name), city.pinyin].map(cityKey);
    const provinces = LANGUAGES.map((language) => cityKey(city.province[language]));
    const withProvince = provinces.flatMap((province) =>
      names.flatMap((name) => [province + name, name + province, `${name}shi`, `${name}city`]),
    );
    return { city, names, withProvince };
  }));
}

export function cityById(id: string | null): City | undefined {
  return CITIES.find((city) => city.id === id);
}

/** By name or province, in either script, English or pinyin. The closest names come first. */
export function searchCities(query: string): City[] {
  const key = cityKey(query);
  const all = allSpellings();
  const matches = [
    ...all.filter(({ names }) => names.includes(key)),
    ...all.filter(({ names }) => names.some((name) => name.startsWith(key))),
    ...all.filter(({ withProvince }) => withProvince.some((name) => name.startsWith(key))),
    ...all.filter(({ names }) => names.some((name) => name.includes(key))),
  ];
  return [...new Set(matches.map(({ city }) => city))];
}

import { basename } from 'node:path';
import { writeIfChanged } from '../writeIfChanged';
import { appCharacters } from './characters';
import { cutFont } from './cutFont';

const traditional = appCharacters('zh-Hant');
const simplified = appCharacters('zh-Hans');

const FONTS = {
  'noto-serif-tc/400Regular/NotoSerifTC_400Regular.ttf': traditional,
  'noto-serif-tc/700Bold/NotoSerifTC_700Bold.ttf': traditional,
  'noto-serif-sc/400Regular/NotoSerifSC_400Regular.ttf': simplified,
  'noto-serif-sc/700Bold/NotoSerifSC_700Bold.ttf': simplified,
  'playfair-display/500Medium/PlayfairDisplay_500Medium.ttf': traditional,
  'playfair-display/600SemiBold/PlayfairDisplay_600SemiBold.ttf': traditional,
  'dm-sans/400Regular/DMSans_400Regular.ttf': traditional,
  'dm-sans/600SemiBold/DMSans_600SemiBold.ttf': traditional,
};

for (const [path, characters] of Object.entries(FONTS)) {
  void cutFont(`@expo-google-fonts/${path}`, characters).then((font) =>
    writeIfChanged(`assets/generated/fonts/${basename(path)}`, font),
  );
}

/** Cut down to the app's own characters by `npm run assets`. */
export const FONT_FILES = {
  SerifTC: require('../../assets/generated/fonts/NotoSerifTC_400Regular.ttf') as number,
  SerifTCBold: require('../../assets/generated/fonts/NotoSerifTC_700Bold.ttf') as number,
  SerifSC: require('../../assets/generated/fonts/NotoSerifSC_400Regular.ttf') as number,
  SerifSCBold: require('../../assets/generated/fonts/NotoSerifSC_700Bold.ttf') as number,
  Playfair: require('../../assets/generated/fonts/PlayfairDisplay_500Medium.ttf') as number,
  PlayfairBold: require('../../assets/generated/fonts/PlayfairDisplay_600SemiBold.ttf') as number,
  DMSans: require('../../assets/generated/fonts/DMSans_400Regular.ttf') as number,
  DMSansBold: require('../../assets/generated/fonts/DMSans_600SemiBold.ttf') as number,
};

export type FontName = keyof typeof FONT_FILES;

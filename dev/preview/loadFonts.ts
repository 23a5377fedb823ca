import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import boldUrl from '../../src/assets/fonts/Inter-Bold.ttf';
import mediumUrl from '../../src/assets/fonts/Inter-Medium.ttf';
import regularUrl from '../../src/assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../../src/assets/fonts/Inter-SemiBold.ttf';
import {fonts} from '../../src/theme';

const FONT_URLS = {
  [fonts.regular]: regularUrl,
  [fonts.medium]: mediumUrl,
  [fonts.semiBold]: semiBoldUrl,
  [fonts.bold]: boldUrl,
  Ionicons: ioniconsUrl,
};

export async function loadFonts(): Promise<void> {
  const fontFaces = await Promise.all(
    Object.entries(FONT_URLS).map(([family, url]) =>
      new FontFace(family, `url(${url})`).load(),
    ),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
}

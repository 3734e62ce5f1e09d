import {FONTS} from '@plumbline/app/src/themes/fonts';
import {Asset} from 'expo-asset';
import medium from 'pretendard/dist/web/static/woff2/Pretendard-Medium.woff2';
import regular from 'pretendard/dist/web/static/woff2/Pretendard-Regular.woff2';
import semibold from 'pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2';

const HANGUL = 'U+1100-11FF, U+3130-318F, U+AC00-D7AF';

/** Rubik has no Hangul. Phones fall back on their system font; a computer may have none. */
export function addHangulFallback(): void {
  const files = {[FONTS.regular]: regular, [FONTS.medium]: medium, [FONTS.semibold]: semibold};
  for (const [family, file] of Object.entries(files)) {
    document.fonts.add(
      new FontFace(family, `url("${Asset.fromModule(file).uri}")`, {unicodeRange: HANGUL}),
    );
  }
}

import medium from 'pretendard/dist/public/static/alternative/Pretendard-SemiBold.ttf';
import regular from 'pretendard/dist/public/static/alternative/Pretendard-Regular.ttf';
import {FONTS, FONT_FILES} from '../themes/fonts';

export const PDF_FONT_FILES = {
  rubik: {regular: FONT_FILES[FONTS.regular], medium: FONT_FILES[FONTS.medium]},
  // Pretendard's SemiBold is as heavy as Rubik's Medium.
  pretendard: {regular, medium},
};

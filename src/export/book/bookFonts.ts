import { FONT_ASSETS } from '../../shared/theme/fonts';
import type { FontAsset } from './bookAssets';

export const BOOK_FONTS: readonly FontAsset[] = [
  { assetModule: FONT_ASSETS['figtree-regular'], weight: 400, style: 'normal' },
  { assetModule: FONT_ASSETS['figtree-italic'], weight: 400, style: 'italic' },
  { assetModule: FONT_ASSETS['figtree-bold'], weight: 700, style: 'normal' },
  { assetModule: FONT_ASSETS['figtree-bold-italic'], weight: 700, style: 'italic' },
  { assetModule: FONT_ASSETS['figtree-extrabold'], weight: 800, style: 'normal' },
];

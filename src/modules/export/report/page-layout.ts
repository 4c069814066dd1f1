import type { Locale } from '@/modules/device/device-state';
import type { PageLayout } from '@/modules/device/pdf-printer';

/** The regions that Unicode CLDR lists with US Letter paper. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');
const MARGIN_PT = 44;

export const PAGE_LAYOUTS = {
  a4: { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT },
  letter: { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT },
} satisfies Record<string, PageLayout>;

type PaperSize = keyof typeof PAGE_LAYOUTS;

export function getPaperSize({ regionCode }: Pick<Locale, 'regionCode'>): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

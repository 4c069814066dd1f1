import { html as honoHtml } from 'hono/html';
import type { HtmlEscapedString } from 'hono/utils/html';

export type Html = HtmlEscapedString;

/** A string is escaped. `false`, null and undefined render nothing. */
export type HtmlContent =
  Html | string | number | false | null | undefined | readonly HtmlContent[];

/** The only way to make markup. Without a promise among its values, hono's tag is synchronous. */
export const html = honoHtml as (strings: TemplateStringsArray, ...values: HtmlContent[]) => Html;

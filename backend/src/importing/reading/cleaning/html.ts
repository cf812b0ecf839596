import { decodeHTMLStrict } from 'entities';

import { LOST_PICTURE } from './pictures';
import { raiseOrLower } from './scripts';

/** In a question about HTML, the tags are the content. */
export const isAboutHtml = (text: string): boolean =>
  /\b(?:html|tags?|entity)\b|ট্যাগ|এইচটিএমএল/i.test(text.replace(/<[^<>]*>/g, ''));

/** Turns the few tags that quiz tools write into our markup. Any other tag stays as text. */
export function fromHtml(text: string): string {
  if (!/[<&]/.test(text) || /^(?:<[^<>]*>|&\w+;)$/.test(text)) return text;
  const converted = text
    .replace(/<br ?\/?>\n?/gi, '\n')
    .replace(/<img [^<>]*>/gi, LOST_PICTURE)
    .replace(/<(sup|sub)>([^<]*)<\/\1>/gi, (_, tag: string, inner: string) =>
      raiseOrLower(decodeHTMLStrict(inner), /sup/i.test(tag) ? 'superscript' : 'subscript'),
    )
    .replace(/<(i|em|span)(?: [^<>]*)?>([^<]*)<\/\1>/gi, '$2')
    .replace(/<(b|strong|u)>([^<]+)<\/\1>/gi, '**$2**')
    .replace(/<(p|div)(?: [^<>]*)?>([^<]*)<\/\1>\n?/gi, '$2\n');
  return converted.replace(/&#?\w{1,10};/g, (entity) => decodeHTMLStrict(entity));
}

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { html } from '../markup';
import { userText } from '../user-text';

const BOX = { widthMm: 172, heightMm: 46, sizePt: 9.5 };

function printed(text) {
  const { source } = userText(text, BOX);
  const lines = [...source.matchAll(/<div dir="auto">([^<>]*)<\/div>/g)].map(([, line]) =>
    line.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
  );
  return { lines, sizePt: Number(source.match(/font-size:([\d.]+)pt/)[1]) };
}

it('escapes text and attributes, but not nested markup', () => {
  expect(html`<a title="${'"><'}">${[html`<b>${'&'}</b>`, null, 0]}</a>`.source).toBe(
    '<a title="&#34;&#62;&#60;"><b>&#38;</b>0</a>',
  );
});

it('keeps every visible character, in order', () => {
  const visible = (text) => text.replace(/[\s·\u0085]/g, '');
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...'<>&\n ')),
        maxLength: 300,
        size: 'max',
      }),
      (text) => {
        expect(visible(printed(text).lines.join(''))).toBe(visible(text));
      },
    ),
    { seed: 4, numRuns: 50 },
  );
});

it('prints a full note of ordinary prose at full size', () => {
  expect(printed('Replaced the left outer tie rod end. '.repeat(16)).sizePt).toBe(BOX.sizePt);
});

it('keeps line breaks until they would make the text too small', () => {
  expect(printed('one\r\n\r\ntwo').lines).toEqual(['one', 'two']);
  expect(printed('item\n'.repeat(12)).lines).toHaveLength(12);
  expect(printed('item\n'.repeat(40))).toEqual({ lines: [Array(40).fill('item').join(' · ')], sizePt: 9.5 });
});

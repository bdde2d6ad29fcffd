import fc from 'fast-check';

import { destinationSchema } from '../recordSchemas';
import { destinationFormSchema } from './destinationForm';

const { website } = destinationFormSchema.shape;

test.each([
  ['', undefined],
  [' example.at ', 'https://example.at'],
  ['kühtai.example/preise?tag=1', 'https://kühtai.example/preise?tag=1'],
  ['http://example.at:8080/a', 'http://example.at:8080/a'],
])('the website field turns %j into %j', (text, expectedUrl) => {
  expect(website.parse(text)).toBe(expectedUrl);
});

test.each([
  'javascript:alert(1)',
  'tel:+43512',
  'mailto:a@example.at',
  'file:///a.txt',
  'gipfelplus://settings',
  'intent://a.example/#Intent;end',
  'https://',
  'two words.at',
  'example',
])('the website field and the record schema reject %j', (text) => {
  expect(website.safeParse(text).error?.issues[0]?.message).toBe('url');
  expect(destinationSchema.shape.website.safeParse(text).success).toBe(false);
});

test('every website that the field accepts is a storable http(s) URL', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.webUrl(), fc.domain(), fc.constant(`${'a'.repeat(495)}.at`)),
      (text) => {
        const url = website.safeParse(text).data;
        expect(destinationSchema.shape.website.safeParse(url).success).toBe(true);
      },
    ),
  );
});

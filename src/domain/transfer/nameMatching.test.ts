import { catalog } from '../../data/catalog';
import { createNameMatcher } from './nameMatching';

const matchName = createNameMatcher([catalog.destinations]);

test.each([
  ['KUEHTAI', 'kuehtai'],
  ['kuhtai', 'kuehtai'],
  ['Ku\u0308h\u200btai', 'kuehtai'],
  ['Ｋühtai', 'kuehtai'],
  ['Schlick2000', 'schlick-2000'],
  ['Mutterer Alm', 'muttereralm'],
])('%j matches %s exactly', (text, id) => {
  expect(matchName(text)).toEqual({ id, isExact: true });
});

test.each([
  ['Kühtei', 'kuehtai'],
  ['Patscherkofel', 'patscherkofelbahn'],
  ['Lizum', 'axamer-lizum'],
  ['Ischgl', 'ischgl'],
  ['Obergurgl', 'gurgl'],
  ['Skifahren Nordkette', 'nordkette'],
  ['Höttinger Au', 'hallenbad-hoettinger-au'],
])('%j matches %s inexactly', (text, id) => {
  expect(matchName(text)).toEqual({ id, isExact: false });
});

test.each([
  'Sauna Bergblick',
  'Hallenbad Nord',
  'Hallenbad',
  'Eislaufplatz Imst',
  'Baggersee',
  '-',
])('%j matches nothing', (text) => {
  expect(matchName(text)).toBeUndefined();
});

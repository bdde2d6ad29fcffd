import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../../../test/helpers/renderApp';

test.each([
  { width: 320, fontScale: 1, expectedHeight: 44 },
  { width: 320, fontScale: 1.3, expectedHeight: 76 },
  { width: 320, fontScale: 3, expectedHeight: 96 },
  { width: 430, fontScale: 1.3, expectedHeight: 50 },
])(
  'width $width and fontScale $fontScale reserve $expectedHeight points',
  async ({ width, fontScale, expectedHeight }) => {
    Dimensions.set({ window: { width, height: 568, scale: 2, fontScale } });
    await renderApp({ scenario: 'single' });
    expect(screen.getByRole('button', { name: /Too few visits/ })).toHaveStyle({
      minHeight: expectedHeight,
    });
  },
);

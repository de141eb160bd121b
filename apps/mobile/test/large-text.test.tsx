import { NavigationContext } from '@react-navigation/native';
import { render, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useLabelScale } from '../src/ui/font-scale';
import { Screen } from '../src/ui/screen';
import { Text } from '../src/ui/text';

function setFontScale(fontScale) {
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale } });
}

test.each([
  [0.82, 1],
  [1.3, 1.3],
  [3.57, 1.5],
])('at font scale %d, tab and chart labels scale by %d', (fontScale, labelScale) => {
  setFontScale(fontScale);

  expect(renderHook(useLabelScale).result.current).toBe(labelScale);
});

test.each([
  [1, 1],
  [2, 2],
])('at font scale %d, single-line text may take %d lines', (fontScale, numberOfLines) => {
  setFontScale(fontScale);
  render(<Text numberOfLines={1}>Route</Text>);

  expect(screen.getByText('Route')).toHaveProp('numberOfLines', numberOfLines);
});

test('body text scales up to 200%', () => {
  render(<Text>Route</Text>);

  expect(screen.getByText('Route')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a footer takes less than half of the screen', () => {
  render(
    <NavigationContext value={{ setOptions() {} }}>
      <Screen title="Order" footer={<Text>Pay</Text>} />
    </NavigationContext>,
  );

  expect(screen.getByTestId('pinned-footer')).toHaveStyle({ maxHeight: '45%' });
});

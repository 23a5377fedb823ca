import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {CompactTextScope} from '../../../src/shared/components/ui/CompactTextScope';
import {Grid} from '../../../src/shared/components/ui/Grid';
import {Text} from '../../../src/shared/components/ui/Text';

function renderAtFontScale(fontScale, element) {
  const window = {width: 360, height: 640, scale: 2, fontScale};
  Dimensions.set({window, screen: window});
  render(element);
}

it('doubles the line limit at a font scale of 2', () => {
  renderAtFontScale(2, <Text numberOfLines={2}>Address</Text>);

  expect(screen.getByText('Address')).toHaveProp('numberOfLines', 4);
});

it('limits body text to a font scale of 2', () => {
  renderAtFontScale(3.1, <Text>Address</Text>);

  expect(screen.getByText('Address')).toHaveProp('maxFontSizeMultiplier', 2);
});

it('limits text in a CompactTextScope to a font scale of 1.3', () => {
  renderAtFontScale(
    2,
    <CompactTextScope>
      <Text>Pay</Text>
    </CompactTextScope>,
  );

  expect(screen.getByText('Pay')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it.each([
  [0.8, '50%'],
  [2, '100%'],
])(
  'at a font scale of %d, a two-column Grid has cells of width %s',
  (fontScale, expectedWidth) => {
    renderAtFontScale(
      fontScale,
      <Grid columnCount={2}>
        <Text>Morning</Text>
      </Grid>,
    );

    const [cell] = screen.toJSON().children;
    expect(cell.props.style).toContainEqual({width: expectedWidth});
  },
);

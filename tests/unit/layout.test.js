import { render, screen } from '@testing-library/react-native';

import { Column } from '@/components/layout';

test('a Column with a basis does not shrink, so that Yoga wraps its row', () => {
  render(<Column basis={110} testID="column" />);

  expect(screen.getByTestId('column')).toHaveStyle({ flexBasis: 110, flexGrow: 1 });
  expect(screen.getByTestId('column')).not.toHaveStyle({ flexShrink: 1 });
});

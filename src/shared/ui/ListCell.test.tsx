import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={7} onLayout={onLayout} />);
  return { onLayout, emitLayout: screen.getByTestId('cell').props.onLayout };
}

it('forwards the layout event of a mounted cell', () => {
  const { onLayout, emitLayout } = renderCell();

  emitLayout({});

  expect(onLayout).toHaveBeenCalledTimes(1);
});

it('drops a layout event that arrives after the cell was removed', () => {
  const { onLayout, emitLayout } = renderCell();
  screen.unmount();

  emitLayout({});

  expect(onLayout).not.toHaveBeenCalled();
});

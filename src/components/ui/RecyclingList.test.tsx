import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from './RecyclingList';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 90 } } };

function buildList(names: string[]) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (!element.props.onLayout) {
    element = element.parent;
  }
  return element.props.onLayout;
}

test('ignores a layout event of an item that has been removed', () => {
  render(buildList(['Dana', 'Lee']));
  const handleLayout = getCellLayoutHandler('Lee');

  screen.rerender(buildList(['Dana']));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});

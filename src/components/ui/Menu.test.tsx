import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text, View } from 'react-native';
import { Menu } from './Menu';
import { OverlayHost } from './OverlayHost';

function buildMenu({ hasPosition }: { hasPosition: boolean }) {
  return (
    <OverlayHost>
      <Menu
        items={[
          hasPosition && { label: 'Show on map', onPress: noop },
          { label: 'Delete', onPress: noop },
        ]}
        renderAnchor={(openMenu) => <Text onPress={openMenu}>More</Text>}
      />
    </OverlayHost>
  );
}

test('an item that appears while the menu is open goes last', async () => {
  jest.spyOn(View.prototype, 'measure').mockImplementation((report) => report(0, 0, 44, 44, 0, 0));
  render(buildMenu({ hasPosition: false }));
  fireEvent.press(screen.getByText('More'));

  screen.rerender(buildMenu({ hasPosition: true }));

  expect((await screen.findAllByRole('menuitem')).at(-1)).toHaveTextContent('Show on map');
});

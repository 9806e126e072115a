import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { NativeMapView } from './NativeMapView';
import { NativeMarker } from './NativeMarker';
import { NativePolyline } from './NativePolyline';

const BERLIN = { lat: 52.5, lng: 13.4 };
const HAMBURG = { lat: 53.55, lng: 10 };

function MapWithMarker({ theme }) {
  return (
    <NativeMapView
      theme={theme}
      initialRegion={{ ...BERLIN, latDelta: 1, lngDelta: 1 }}
      padding={{ top: 0, right: 0, bottom: 0 }}
    >
      <NativeMarker coordinates={BERLIN} label="Berlin" anchor={{ x: 0.5, y: 1 }}>
        <View />
      </NativeMarker>
    </NativeMapView>
  );
}

test('a marker stops redrawing once it has been drawn', () => {
  render(<MapWithMarker theme={LIGHT_THEME} />);

  act(() => jest.runAllTimers());

  expect(screen.getByLabelText('Berlin')).toHaveProp('tracksViewChanges', false);
});

test('a theme change redraws a marker', () => {
  render(<MapWithMarker theme={LIGHT_THEME} />);
  act(() => jest.runAllTimers());

  screen.rerender(<MapWithMarker theme={DARK_THEME} />);

  expect(screen.getByLabelText('Berlin')).toHaveProp('tracksViewChanges', true);
});

test('on iOS the dashes of a 250 km line are kilometers long', () => {
  render(<NativePolyline points={[BERLIN, HAMBURG]} color="black" width={3} isDashed />);

  const [dashMeters] = screen.getByTestId('native-polyline').props.lineDashPattern;

  expect(dashMeters).toBeGreaterThan(1000);
});

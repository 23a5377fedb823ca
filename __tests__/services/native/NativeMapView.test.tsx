import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {NativeMapView} from '../../../src/services/native/NativeMapView';

const mockCommands = {
  animateToRegion: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function MapComponent({ref, ...props}) {
    useImperativeHandle(ref, () => mockCommands);
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapComponent,
    Marker: props => <MapComponent testID="marker" {...props} />,
  };
});

const START = {lat: 12, lng: 77};
const END = {lat: 13, lng: 78};
const END_EVENT = {nativeEvent: {coordinate: {latitude: 13, longitude: 78}}};

const buildMap = props => (
  <NativeMapView
    label="Map"
    fitCoordinates={[START]}
    markers={[]}
    isDark={false}
    {...props}
  />
);
const buildMapWithMarker = props =>
  buildMap({
    markers: [
      {
        id: 'engineer',
        label: 'Arun',
        coordinates: START,
        children: null,
        ...props,
      },
    ],
  });
const getMap = () => screen.getByLabelText('Map');
const getMarker = () => screen.getByTestId('marker');

function renderReadyMap(height = 300) {
  render(buildMap({}));
  fireEvent(getMap(), 'layout', {nativeEvent: {layout: {height}}});
  fireEvent(getMap(), 'mapReady');
}

describe('camera', () => {
  it('moves when the fitted coordinates change', () => {
    renderReadyMap();

    screen.rerender(buildMap({fitCoordinates: [END]}));

    expect(mockCommands.animateToRegion.mock.lastCall[0]).toMatchObject({
      latitude: 13,
      longitude: 78,
    });
  });

  it('stays when a render passes equal coordinates', () => {
    renderReadyMap();
    mockCommands.animateToRegion.mockClear();

    screen.rerender(buildMap({fitCoordinates: [{...START}]}));

    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });

  it('does not move while the map has no size', () => {
    renderReadyMap(0);

    expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
  });
});

describe('press', () => {
  it.each(['press', 'poiClick'])(
    'passes the coordinates of a %s event',
    eventName => {
      const onPress = jest.fn();
      render(buildMap({onPress}));

      fireEvent(getMap(), eventName, END_EVENT);

      expect(onPress).toHaveBeenCalledWith({lat: 13, lng: 78});
    },
  );

  it('ignores the event that a marker press propagates', () => {
    const onPress = jest.fn();
    render(buildMap({onPress}));

    fireEvent.press(getMap(), {
      nativeEvent: {...END_EVENT.nativeEvent, action: 'marker-press'},
    });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('passes to the parent view when the map is not interactive', () => {
    render(buildMap({isInteractive: false}));

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});

describe('marker', () => {
  it('animates from its previous position', () => {
    render(buildMapWithMarker({}));

    screen.rerender(buildMapWithMarker({coordinates: END}));

    expect(getMarker()).toHaveProp('coordinate', {latitude: 12, longitude: 77});
    expect(mockCommands.animateMarkerToCoordinate).toHaveBeenCalledWith(
      {latitude: 13, longitude: 78},
      1000,
    );
  });

  it('has the new position after the animation', () => {
    render(buildMapWithMarker({}));
    screen.rerender(buildMapWithMarker({coordinates: END}));

    act(() => jest.advanceTimersByTime(1000));

    expect(getMarker()).toHaveProp('coordinate', {latitude: 13, longitude: 78});
  });

  it('moves at once when it is draggable', () => {
    render(buildMapWithMarker({onDragEnd: jest.fn()}));

    screen.rerender(
      buildMapWithMarker({onDragEnd: jest.fn(), coordinates: END}),
    );

    expect(getMarker()).toHaveProp('coordinate', {latitude: 13, longitude: 78});
  });

  it('passes the coordinates at the end of a drag', () => {
    const onDragEnd = jest.fn();
    render(buildMapWithMarker({onDragEnd}));

    fireEvent(getMarker(), 'dragEnd', END_EVENT);

    expect(onDragEnd).toHaveBeenCalledWith({lat: 13, lng: 78});
  });
});

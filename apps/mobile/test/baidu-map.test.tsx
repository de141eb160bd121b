import { execFileSync } from 'node:child_process';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../src/api/services';
import { createBaiduMapView } from '../src/features/map/baidu/baidu-map';
import page from '../src/features/map/baidu/page.json';
import { MapViewContext } from '../src/features/map/map-view';
import { PickOnMapButton } from '../src/features/map/pick-on-map-button';
import { RouteMap } from '../src/features/map/route-map';
import { deviceStorage } from '../src/platform/storage';
import { postMessageToPage } from './support/web-view';

const API_KEY = 'test-key';
const SHANGHAI = { lat: 31.23, lng: 121.48, contactPhone: '10000000000' };
const NANJING = { lat: 32.06, lng: 118.8 };
const SUZHOU_POSITION = { lat: 31.3, lng: 120.6, at: '2027-01-08T02:30:00.000Z' };
const FALLBACK_TEXT = /The map is unavailable/;

const BaiduMapView = createBaiduMapView({ apiKey: API_KEY });

function TestMap({ vehicle = SUZHOU_POSITION, MapView = BaiduMapView }) {
  return (
    <ServicesContext value={{ apiUrl: 'https://freight.example/api' }}>
      <MapViewContext value={{ MapView }}>
        <RouteMap pickup={SHANGHAI} stops={[NANJING]} vehicle={vehicle} />
      </MapViewContext>
    </ServicesContext>
  );
}

const getWebView = () => screen.getByTestId('web-view');
const getLastMessage = () => postMessageToPage.mock.lastCall[0];

function emitPageEvent(event) {
  fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(event) } });
}

beforeEach(() => deviceStorage.setItem('privacy-consent-v1', JSON.stringify('agreed')));
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('page.json equals the output of `npm run generate:map-page`', () => {
  const scriptPath = require.resolve('../scripts/compile-map-page.mts');

  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath]);

  expect(page).toEqual(JSON.parse(output));
});

test("the page takes the server's origin", () => {
  render(<TestMap />);

  expect(getWebView()).toHaveProp('source', {
    html: page.html,
    baseUrl: 'https://freight.example/',
  });
});

test('the key is sent as a message once the page is ready', () => {
  render(<TestMap />);
  expect(postMessageToPage).not.toHaveBeenCalled();

  emitPageEvent({ type: 'ready' });

  expect(JSON.parse(getLastMessage()).apiKey).toBe(API_KEY);
});

test("the page never receives an address's contact", () => {
  render(<TestMap />);

  emitPageEvent({ type: 'ready' });

  expect(getLastMessage()).not.toContain(SHANGHAI.contactPhone);
});

test('a new position is sent to the page that is already loaded', () => {
  render(<TestMap />);
  emitPageEvent({ type: 'ready' });

  screen.rerender(<TestMap vehicle={{ ...SUZHOU_POSITION, ...NANJING }} />);

  const { markers } = JSON.parse(getLastMessage()).scene;
  expect(markers.at(-1)).toMatchObject({ id: 'vehicle', point: NANJING });
});

test('a render with an equal scene sends nothing', () => {
  render(<TestMap />);
  emitPageEvent({ type: 'ready' });

  screen.rerender(<TestMap vehicle={{ ...SUZHOU_POSITION }} />);

  expect(postMessageToPage).toHaveBeenCalledTimes(1);
});

test.each([
  ['https://freight.example/', true],
  ['https://map.baidu.com/', false],
])('a navigation to %s is allowed: %s', (url, expected) => {
  render(<TestMap />);

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('a map without tiles after 15 seconds falls back to text', () => {
  render(<TestMap />);
  emitPageEvent({ type: 'ready' });

  act(() => jest.advanceTimersByTime(15_000));

  expect(screen.getByText(FALLBACK_TEXT)).toBeOnTheScreen();
});

test('a loaded map does not time out', () => {
  render(<TestMap />);
  emitPageEvent({ type: 'loaded' });

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.queryByText(FALLBACK_TEXT)).toBeNull();
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  "the WebView's %s falls back to text",
  (propName) => {
    render(<TestMap />);

    act(() => getWebView().props[propName]());

    expect(screen.getByText(FALLBACK_TEXT)).toBeOnTheScreen();
  },
);

test.each([
  [{ lat: 31.3, lng: 120.6 }, 'Last seen near Suzhou'],
  [{ lat: 31.7, lng: 119.6 }, 'Last seen about 40 km from Changzhou'],
])('without a map, a truck at %j reads "%s" with its time', (point, expectedText) => {
  render(<TestMap MapView={null} vehicle={{ ...SUZHOU_POSITION, ...point }} />);

  expect(screen.root).toHaveTextContent(`${expectedText}8 Jan 10:30`, { exact: false });
});

test('without a map, the picker button renders nothing', () => {
  render(<PickOnMapButton center={NANJING} onPick={jest.fn()} />);

  expect(screen.toJSON()).toBeNull();
});

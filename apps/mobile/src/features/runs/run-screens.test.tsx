import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildLine } from '../../../../../packages/domain/test/run-factories';
import { neverRespond } from '../../../test/fakes/fake-api';
import { pressButton, renderApp } from '../../../test/render-app';
import { saveRun } from '../../../test/run-driver';

const RUN_ID = '7b0f6a52-3c1d-4e8a-9f27-5d6c4b3a2e10';

function renderWithRun(url, run = {}) {
  return renderApp(url, {
    routes: { 'POST /runs': neverRespond },
    prepare: (scope) => saveRun(scope, { id: RUN_ID, ...run }),
  });
}

test('a history row shows the distance, time, pace, date and upload state', async () => {
  await renderWithRun('/run', {
    startedAt: '2027-01-11T06:05:00+07:00',
    distanceM: 3420,
    movingSeconds: 1188,
  });

  expect(await screen.findByRole('button', { name: /^3\.42 km/ })).toHaveTextContent(
    ['3.42 km', '19:48 · 5:47 /km', 'Mon, 11 Jan · 06:05', 'Waiting to upload'].join(''),
  );
});

test('4,998 m are shown as 4.99 km', async () => {
  await renderWithRun('/run', { distanceM: 4998 });

  expect(await screen.findByLabelText('This week: 4.99 km')).toBeOnTheScreen();
});

test('the detail lists each kilometre and the remainder', async () => {
  await renderWithRun(`/run/${RUN_ID}`, { segments: [buildLine(0, 1400, { stepM: 10, stepSeconds: 3 })] });

  expect(await screen.findByLabelText('Kilometre 1: 5:00 per km')).toBeOnTheScreen();
  expect(screen.getByLabelText('Kilometre 1.40: 5:00 per km')).toBeOnTheScreen();
});

test('without a map, the route is drawn with no line across a pause', async () => {
  await renderWithRun(`/run/${RUN_ID}/map`, {
    segments: [buildLine(0, 60), buildLine(260, 320, { startSeconds: 120 })],
  });
  const map = await screen.findByRole('img', { name: 'Map of the route' });

  await fireEvent(map.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  const [routeLine] = map.queryAll((element) => element.props.d !== undefined);
  expect(routeLine.props.d.match(/M/g)).toHaveLength(2);
});

test('Export GPX passes a file to the share sheet', async () => {
  const { device } = await renderWithRun(`/run/${RUN_ID}`, { startedAt: '2027-01-11T06:05:00+07:00' });

  await pressButton('Export GPX');

  await waitFor(() =>
    expect(device.hardware.sharedFiles).toEqual([
      {
        name: 'run-2027-01-11-0605.gpx',
        mimeType: 'application/gpx+xml',
        content: expect.stringContaining('<gpx version="1.1"'),
      },
    ]),
  );
});

test('an unknown run id shows that the page does not exist', async () => {
  await renderApp('/run/unknown');

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

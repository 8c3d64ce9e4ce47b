import { act, screen, waitFor } from '@testing-library/react-native/pure';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { DeviceEventEmitter, Platform } from 'react-native';

import { queryClient } from '../../src/api/queryClient';

import { ADMIN, MEDIC, SEAL } from './support/agency';
import { FakeNotifier } from './support/fakeNotifier';
import { MemoryServer } from './support/memoryServer';
import { connectTo } from './support/network';
import { reminders, shown, tapAlert } from './support/notificationCentre';
import {
  chooseServer,
  heading,
  launch,
  penDown,
  photograph,
  quit,
  scan,
  signIn,
  tap,
  type,
  uninstall,
} from './support/tablet';

let server: MemoryServer;
const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  // Answers arrive when the network brings them, as on a device, and not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = new MemoryServer();
  connectTo(server);
});

afterEach(async () => {
  await uninstall();
  queryClient.clear();
  server.media.remove();
  const logged = complaints.flatMap(({ mock }) => mock.calls.splice(0));
  expect(logged).toEqual([]);
});

const tabs = () => screen.findByRole('tab', { name: 'Dashboard' });

async function startSignedIn(notifier?: FakeNotifier) {
  await launch(notifier);
  await chooseServer();
  await signIn();
  await tabs();
}

async function describeWaste() {
  await tap('Record loss');
  await scan('Seal number', SEAL);
  await tap('Waste', 'radio');
  await type('Quantity', '2');
  await type('Reason', 'Caps damaged');
  await tap('Continue');
}

async function wasteBeforeWitness() {
  await describeWaste();
  await photograph(ADMIN);
  (await penDown(ADMIN)).lift();
  await tap('Continue');
  await tap('8');
  await tap('Confirm count');
  await scan('Badge code', MEDIC.badge);
  await photograph(MEDIC);
  (await penDown(MEDIC)).lift();
  await tap('Record waste');
}

function expectWasteOnRecord(flags: string[] = []) {
  const [, waste, ...others] = server.world.events;
  expect(waste).toMatchObject({ type: 'wasted', balance: 8, witnessId: MEDIC.id, flags });
  expect(others).toEqual([]);
  const urls = [
    waste.signatureUrl,
    waste.actorPhotoUrl,
    waste.witnessSignatureUrl,
    waste.witnessPhotoUrl,
  ];
  expect(urls.map((url) => String(server.media.read(url)))).toEqual([
    'signature of Avery Admin',
    'face of Avery Admin',
    'signature of Morgan Medic',
    'face of Morgan Medic',
  ]);
}

const overdueAlert = () => ({
  id: 'overdue',
  kind: 'transit_overdue' as const,
  title: 'A transfer is overdue',
  body: 'Fentanyl has been in transit for 26 hours.',
  subject: { type: 'item' as const, id: server.bagId },
  createdAt: new Date().toISOString(),
});

test('a sign-in outlasts a restart, and not a new install', async () => {
  await launch();
  await chooseServer();
  await signIn('a slip of the thumb');
  await screen.findByText('Wrong user ID or password');
  await signIn();
  for (const tab of ['Inventory', 'Custody', 'Victims', 'Reports', 'Settings']) {
    await tap(tab, 'tab');
    await heading(tab);
  }

  await quit();
  await launch();
  await tabs();

  await uninstall();
  await launch();
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
});

test('a witnessed waste reaches the server with both signatures and photos', async () => {
  await startSignedIn();
  await wasteBeforeWitness();
  await screen.findAllByText(/Saved on the server/);
  expectWasteOnRecord();
});

test('signing out clears what was cached, and spares a waste that is still waiting', async () => {
  const notifier = new FakeNotifier();
  await startSignedIn(notifier);
  notifier.emit(overdueAlert());
  new Directory(Paths.cache, 'Print').create();
  new File(Paths.cache, 'icons.ttf').create();
  server.reachable = false;
  await wasteBeforeWitness();
  await tap('Done');

  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await tap('Settings', 'tab');
  await tap(/Sign out/);
  await heading('Sign out with 1 action not sent?');
  await tap('Sign out');
  await heading('Sign in');
  expect(clearDiskCache).toHaveBeenCalled();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['icons.ttf']);
  expect([...shown, ...reminders]).toEqual([]);

  await quit();
  server.reachable = true;
  await launch();
  await signIn();
  await waitFor(() => expectWasteOnRecord(['queued']));
});

test('an alert shows, and tapping it opens its subject, also in a closed app', async () => {
  const notifier = new FakeNotifier();
  const { id, title, body } = overdueAlert();
  const itemIsOpen = async () => {
    await screen.findByRole('tab', { name: 'Inventory', selected: true });
    await heading(/Fentanyl/);
  };
  await startSignedIn(notifier);
  expect(notifier.registered).toHaveLength(1);

  notifier.emit(overdueAlert());
  expect(shown.get(id).content).toMatchObject({ title, body });
  act(() => tapAlert(id));
  await itemIsOpen();

  await quit();
  tapAlert(id);
  await launch();
  await itemIsOpen();
});

test("another tablet's count arrives over the socket", async () => {
  await startSignedIn();
  await screen.findByText('Live');
  server.fromAnotherTablet(server.world.entry('count', server.bagId, { countedQty: 9 }));
  expect(await screen.findByRole('tab', { name: 'Custody, 1 to resolve' })).toBeOnTheScreen();
});

test('a stroke holds the page still, and counts even if the system cuts it short', async () => {
  const isHeldStill = () => screen.UNSAFE_queryAllByProps({ still: true }).length > 0;
  await startSignedIn();
  await describeWaste();
  await photograph(ADMIN);
  const pen = await penDown(ADMIN);
  expect(isHeldStill()).toBe(true);
  pen.interrupt();
  expect(isHeldStill()).toBe(false);
  await tap('Continue');
  await screen.findByRole('button', { name: 'Confirm count' });
});

if (Platform.OS === 'android') {
  test('Back asks before it leaves a flow', async () => {
    await startSignedIn();
    await describeWaste();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await heading('Leave without saving?');
    await tap('Leave');
    expect(await tabs()).toBeOnTheScreen();
  });
}

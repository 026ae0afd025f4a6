import {once} from 'node:events';
import {connect} from 'node:net';
import {sha256} from '../../../server/secrets.js';
import {aMaterial, aPattern} from '../../../test/builders.js';
import {fakePhotos} from '../../../test/fakes/device.js';
import {fakeSockets} from '../../../test/fakes/tcpSocket.js';
import {openTestStore} from '../../../test/testStore.js';
import {exchangeWithPeer} from '../../store/peers/exchange.js';
import {createPairing} from './pairing.js';

const PHOTO = new TextEncoder().encode('pixels of a Royal Wulff');
const stops = [];
afterEach(() => stops.splice(0).forEach(stop => stop()));

const tablesOf = store => store.getState().records.tables;

/** A listening phone with a pattern and its photo, and a tablet with a material. */
async function setUp() {
  const sockets = fakeSockets();
  const clock = {now: 0};
  const pairing = createPairing({
    sockets,
    now: () => clock.now,
    listenHost: '127.0.0.1',
    network: {localAddress: async () => '127.0.0.1'},
    discovery: {advertise: () => () => {}},
  });
  const device = records => openTestStore({records, api: {photos: fakePhotos()}});
  const phone = await device({pattern: [aPattern({name: 'Royal Wulff', photoKey: sha256(PHOTO)})]});
  const tablet = await device({material: [aMaterial({name: 'Coq de León'})]});
  await phone.api.photos.write(sha256(PHOTO), PHOTO);

  const exchange = (store, channel) =>
    store.dispatch(exchangeWithPeer(channel, {})).catch(channel.close);
  const onCodeDead = jest.fn();
  let hosting;
  const {invitation, stop} = await pairing.host({
    onChannel: channel => (hosting = exchange(phone, channel)),
    onCodeDead,
  });
  stops.push(stop);

  async function join(code = invitation.code) {
    const channel = await pairing.join({address: invitation, code});
    await exchange(tablet, channel);
    await hosting;
    channel.close();
  }
  return {sockets, clock, phone, tablet, invitation, join, onCodeDead};
}

async function expectInStep({phone, tablet}) {
  expect(tablesOf(tablet)).toEqual(tablesOf(phone));
  expect(Object.keys(tablesOf(phone).material)).toHaveLength(1);
  expect(await tablet.api.photos.read(sha256(PHOTO))).toEqual(PHOTO);
}

test('records and photos cross both ways, and nothing on the wire can be read', async () => {
  const pair = await setUp();
  await pair.join();
  await expectInStep(pair);
  const wire = Buffer.concat(pair.sockets.wire).toString('latin1');
  for (const secret of [pair.invitation.code, 'Wulff', 'changes', btoa('pixels')])
    expect(wire).not.toContain(secret);
});

test('a wrong code gets nothing, and three of them kill the right one', async () => {
  const {join, invitation, tablet, onCodeDead} = await setUp();
  const wrong = invitation.code === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 3; tries++)
    await expect(join(wrong)).rejects.toMatchObject({kind: 'wrongCode'});
  await expect(join()).rejects.toMatchObject({kind: 'expired'});
  expect(onCodeDead).toHaveBeenCalledTimes(1);
  expect(tablesOf(tablet).pattern).toEqual({});
});

test('a code is refused after five minutes', async () => {
  const {join, clock} = await setUp();
  clock.now = 5 * 60 * 1000;
  await expect(join()).rejects.toMatchObject({kind: 'expired'});
});

test('a link cut anywhere harms neither side, and a retry finishes the job', async () => {
  const whole = await setUp();
  await whole.join();
  const length = Buffer.concat(whole.sockets.wire).length;
  // CUT_STRIDE=1 tries every byte.
  const stride = Number(process.env.CUT_STRIDE ?? 23);

  for (let cutAfter = 0; cutAfter < length; cutAfter += stride) {
    const pair = await setUp();
    pair.sockets.cutAfter = cutAfter;
    await pair.join().catch(error => expect(error.kind).toBe('interrupted'));
    pair.sockets.cutAfter = Infinity;
    // The host may not have seen the old link close yet.
    await pair.join().catch(error => (error.kind === 'busy' ? pair.join() : Promise.reject(error)));
    await expectInStep(pair);
    stops.splice(0).forEach(stop => stop());
  }
});

test.each([
  ['garbage', Buffer.from([0, 0, 0, 49, 1, ...Array(48).fill(255)])],
  ['an oversized frame', Buffer.from([127, 255, 255, 255, 1, 2, 3])],
  ['a flood of empty frames', Buffer.alloc(4000)],
])('%s is hung up on, and the real guest still pairs', async (_, bytes) => {
  const pair = await setUp();
  const stranger = connect(pair.invitation.port, '127.0.0.1').on('error', () => {});
  stranger.resume().write(bytes);
  await once(stranger, 'close');
  await pair.join();
  await expectInStep(pair);
});

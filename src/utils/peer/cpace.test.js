import {beginExchange, sessionKey} from './cpace.js';
import {readAddress, readQrText, toQrText} from './invitation.js';

// The ristretto255 vectors published with the IRTF CFRG's draft, in its testvectors.json.
const bytes = base64 => new Uint8Array(Buffer.from(base64, 'base64'));
const given = {
  password: bytes('UGFzc3dvcmQ='),
  channel: bytes('b2MLQl9yZXNwb25kZXILQV9pbml0aWF0b3I='),
  sessionId: bytes('fktHkdao7wGbk2x5+38sVw=='),
};
const initiator = {
  ...beginExchange({...given, random: bytes('2j0jcAqeVpkliu+U3AYN/aXrth8Cpep3+tU/T/CXbQg=')}),
  data: bytes('QURh'),
};
const responder = {
  ...beginExchange({...given, random: bytes('0jFrRUcYw1Ni2D1p32Mg84V47VmEZRQ14pSXYtkAuA0=')}),
  data: bytes('QURi'),
};
const keyOf = ({scalar}, theirShare) =>
  sessionKey({...given, scalar, theirShare, initiator, responder});

test('the shares and the key are those of the draft', () => {
  const key = bytes(
    'TFRpoWsjZMS5ROvBp55R0WdK1H2ybocYFU9Z+uv6pS2DRvMKpYN3EX6yDVJ/LLxcdjgff9Ny6J34I5+H8uAu0Q==',
  );
  expect(initiator.share).toEqual(bytes('1A+yZaer6u55OdkaWF/ln3BT+YLCluxBPGJMZpMI+Ho='));
  expect(responder.share).toEqual(bytes('CLz26Xd6nDE6PbbapRDy05hAMxnCNBvVBqkuZy634wc='));
  expect(keyOf(initiator, responder.share)).toEqual(key);
  expect(keyOf(responder, initiator.share)).toEqual(key);
});

test('the draft’s invalid shares are refused', () => {
  expect(() => keyOf(initiator, bytes('KzxrjE84AOeu9oZAJbTteb1ZkRfkJ8Qb1H2T1lS0pRw='))).toThrow();
  expect(() => keyOf(initiator, new Uint8Array(32))).toThrow();
});

test('an invitation can only point at a local network', () => {
  const invitation = {host: '192.168.1.20', port: 50123, code: '004217', expiresAt: 1};
  expect(readQrText(toQrText(invitation))).toEqual({
    address: {host: '192.168.1.20', port: 50123},
    code: '004217',
  });
  expect(
    ['203.0.113.5:80', '10.0.0.256:80', '10.0.0.1:0', 'example.org:80'].map(readAddress),
  ).toEqual(Array(4).fill(null));
});

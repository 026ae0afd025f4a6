/** Why pairing stopped, in words for the user. */
const FAILURES = {
  interrupted: 'Wi-Fi sync interrupted',
  unreachable: 'The other device could not be reached. Check that both are on the same Wi-Fi.',
  notFound: 'No device is showing a code. If one is, type its address too.',
  noWifi: 'This device is not on Wi-Fi.',
  wrongCode: 'That code is wrong.',
  expired: 'The code has expired.',
  guessed: 'Three wrong codes were tried, so this one no longer works.',
  busy: 'The other device is busy pairing. Try again in a moment.',
  version: 'The devices run different versions. Update the app on both.',
  declined: 'Nothing was exchanged, because one device declined.',
};

export const failure = kind => Object.assign(new Error(FAILURES[kind]), {kind});

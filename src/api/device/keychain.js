import * as Keychain from 'react-native-keychain';

const service = 'com.flytyingtracker.app.session';

/** The session token, kept with whose it is so that it is never sent for another account. */
export const keychain = {
  save: (userId, token) =>
    Keychain.setGenericPassword(userId, token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  async read(userId) {
    const entry = await Keychain.getGenericPassword({service});
    return entry && entry.username === userId ? entry.password : null;
  },
  clear: () => Keychain.resetGenericPassword({service}),
};

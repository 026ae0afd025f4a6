import NetInfo from '@react-native-community/netinfo';

// Left on, the library asks Google whether the internet is there.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener` whenever a connection comes back; returns the function that stops it. */
  watchReconnect(listener) {
    let wasConnected = true;
    return NetInfo.addEventListener(({isConnected}) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected !== false;
    });
  },

  /** This device's address on the Wi-Fi, or null. */
  async localAddress() {
    const address = (await NetInfo.fetch('wifi')).details?.ipAddress;
    return address && address !== '0.0.0.0' ? address : null;
  },
};

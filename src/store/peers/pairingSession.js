import {failure} from '../../utils/peer/failures.js';
import {exchangeWithPeer} from './exchange.js';

// Android drops queued writes on closing, so the last message is given time to leave.
const LINGER_MS = 1500;

/*
 * Each thunk reports to `tell` and returns the function that stops it. What is told is `{phase}`:
 * waiting (with `invitation`), connecting, asking (`email`, `answer`), syncing (`progress`), done,
 * or failed (`error`, and `canResume` while this device is still listening).
 */

function createSession(dispatch, api, tell) {
  const closers = [];
  let stopped = false;
  let current = null;
  const report = state => stopped || tell(state);

  function stop() {
    stopped = true;
    closers.splice(0).forEach(close => close());
  }
  const onStop = close => (stopped ? close() : closers.push(close));
  const fail = error => {
    report({phase: 'failed', error});
    stop();
  };
  onStop(api.watchForeground(inForeground => inForeground || fail(failure('interrupted'))));

  async function sync(channel, canResume) {
    current = channel;
    onStop(channel.close);
    const confirmOwner = email => new Promise(answer => report({phase: 'asking', email, answer}));
    const onProgress = progress => report({phase: 'syncing', progress});
    onProgress();
    try {
      await dispatch(exchangeWithPeer(channel, {confirmOwner, onProgress}));
      report({phase: 'done'});
      const closing = closers.splice(0);
      stopped = true;
      setTimeout(() => closing.forEach(close => close()), LINGER_MS);
    } catch (error) {
      setTimeout(channel.close, error.kind === 'declined' ? LINGER_MS : 0);
      if (current === channel)
        report({phase: 'failed', error, canResume: canResume && error.kind === 'interrupted'});
    }
  }
  return {report, stop, onStop, fail, sync, hasBegun: () => current !== null};
}

export const showCode = tell => (dispatch, getState, api) => {
  const {report, stop, onStop, fail, sync, hasBegun} = createSession(dispatch, api, tell);
  report({phase: 'connecting'});
  api.peer.host({onChannel: channel => sync(channel, true), onCodeDead: fail}).then(listening => {
    const {invitation} = listening;
    const expiry = setTimeout(
      () => hasBegun() || fail(failure('expired')),
      invitation.expiresAt - api.now(),
    );
    onStop(listening.stop);
    onStop(() => clearTimeout(expiry));
    report({phase: 'waiting', invitation});
  }, fail);
  return stop;
};

export const joinWithCode = (target, tell) => (dispatch, getState, api) => {
  const {report, stop, fail, sync} = createSession(dispatch, api, tell);
  report({phase: 'connecting'});
  api.peer.join(target).then(channel => sync(channel, false), fail);
  return stop;
};

export function createEmitter() {
  const listeners = {};
  return {
    on: (event, listener) => void (listeners[event] ??= []).push(listener),
    emit: (event, value) => listeners[event]?.forEach(listener => listener(value)),
  };
}

// Import this first in a screen test that uses real sockets.
import { timeoutManager } from '@tanstack/react-query';

// React's scheduler keeps the timer functions that exist when it loads, so a later switch stops it.
jest.useRealTimers();

// The query cache's five-minute timers would otherwise keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

// Real sockets and timers update the screen at any time, so `act` cannot enclose every update.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

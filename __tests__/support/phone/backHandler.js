import { onProcessEnd } from './phone';

let handlers = [];

/** Stands in for React Native's `BackHandler`, as it is on Android. */
const BackHandler = {
  addEventListener(_type, handler) {
    handlers.unshift(handler);
    return {
      remove() {
        handlers = handlers.filter(other => other !== handler);
      },
    };
  },
};

/** Tells whether the app took the press, newest handler first. */
export const emitBackPress = () => handlers.some(handler => handler());

onProcessEnd(() => {
  handlers = [];
});

export default BackHandler;

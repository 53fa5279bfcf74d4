import { freshPhone } from '../handset';
import { network, refuseNetwork } from '../phone/network';
import { discardPhone } from '../phone/phone';
import { testServers } from './testServers';

jest.mock('react-native/Libraries/AppState/AppState', () =>
  require('../phone/appState'),
);
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  require('../phone/backHandler'),
);

// React Native defines it at start, and joi needs it.
global.self = global;

const realFetch = global.fetch;
global.fetch = async (url, options) =>
  [...testServers].some(origin => String(url).startsWith(`${origin}/`))
    ? realFetch(url, options)
    : refuseNetwork(url);
global.WebSocket = function WebSocket(url) {
  refuseNetwork(url);
};
global.XMLHttpRequest = class XMLHttpRequest {
  open(_method, url) {
    refuseNetwork(url);
  }
};

beforeEach(() => freshPhone());

afterEach(() => {
  if (network.attempts.length > 0) {
    throw new Error(`The app went online: ${network.attempts.join(', ')}`);
  }
});

afterAll(discardPhone);

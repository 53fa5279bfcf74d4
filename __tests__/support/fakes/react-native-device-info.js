import { onNewPhone } from '../phone/phone';

export const installedApp = {};

onNewPhone(() => {
  installedApp.version = '1.4.2';
});

/** The only call that the app may make: the library's others identify the phone. */
export const getVersion = () => installedApp.version;

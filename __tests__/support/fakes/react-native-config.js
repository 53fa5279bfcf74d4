import { onNewPhone } from '../phone/phone';

/** The build's settings. Without a `.env` it has no `SENTRY_DSN` key at all. */
export const Config = {};

onNewPhone(() => Object.keys(Config).forEach(key => delete Config[key]));

export default Config;

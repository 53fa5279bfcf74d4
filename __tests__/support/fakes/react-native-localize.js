import { phone } from '../phone/phone';

export const getTimeZone = () => phone.zone;

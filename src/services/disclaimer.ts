import type { ServiceContext } from './context';

export function createDisclaimer({
  device: { flags },
  report,
}: ServiceContext) {
  // A flag that cannot be read or stored only shows the disclaimer again: it never keeps anyone from their papers.
  return {
    isAccepted: (): Promise<boolean> =>
      flags.isSet('disclaimerAccepted').catch(error => {
        report(error);
        return false;
      }),
    accept: (): Promise<void> => flags.set('disclaimerAccepted').catch(report),
  };
}

import type { ServiceContext } from './context';
import { createDisclaimer } from './disclaimer';
import { createDocuments } from './documents';
import { createDrones } from './drones';
import { createIntake } from './intake';
import { createToday } from './today';
import { createVault } from './vault';

export function createServices(context: ServiceContext) {
  const vault = createVault(context);
  const intake = createIntake(context);
  return {
    report: context.report,
    vault,
    intake,
    today: createToday(context),
    disclaimer: createDisclaimer(context),
    drones: createDrones(context),
    documents: createDocuments(context, vault, intake),
  };
}

export type Services = ReturnType<typeof createServices>;

import { readSettings, serveSettings } from '../core/config';
import { createMonitor } from '../core/metrics';
import { closeServices } from '../server';
import { stopSignal } from './listening';
import { metricsAddress, openProduction } from './production';

export async function worker(): Promise<void> {
  const settings = readSettings(serveSettings);
  const stopping = stopSignal();
  const metrics = await metricsAddress(settings);
  const services = await openProduction(settings);

  const monitor = metrics && createMonitor(services);
  await services.queue.work(services);
  if (metrics) await monitor?.server.listen(metrics);
  services.log.info("Resident's worker is running");

  await stopping;
  await monitor?.server.close();
  await closeServices(services);
}

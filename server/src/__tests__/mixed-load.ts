import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendApiRequest } from '@tabelou/dev/testing/https-request';
import { createPhotoForm } from '@tabelou/dev/testing/selling-app';

export const INITIAL_PRICE = 100_000;
const MAX_ADS_PER_DEALER = 150;
const ROUNDS_PER_AD = 4;
const REQUEST_INTERVAL_MS = 50;
const VEHICLE = {
  type: 'car',
  fipeCode: '001494-0',
  modelYear: 2020,
  km: 1000,
  askingPrice: INITIAL_PRICE,
};

/**
 * Each dealer publishes ads, raises prices by R$ 1 and searches. Like a load balancer, it repeats a
 * request on the next instance after a connection error or a 503; any other failure is recorded.
 */
export function startMixedLoad({ dealers, instances, ca }) {
  const load = { ads: [], failures: [], successCount: 0, retryCount: 0 };
  let isRunning = true;
  let requestCount = 0;

  async function sendRequest({ token }, method, route, payload = undefined) {
    for (;;) {
      await sleep(REQUEST_INTERVAL_MS);
      const { url } = instances[requestCount++ % instances.length];
      const response = await sendApiRequest(url + route, { ca, method, token, payload }).catch(
        () => null,
      );
      if (!response || response.status === 503) load.retryCount++;
      else if (response.status < 300) return load.successCount++;
      else return load.failures.push({ method, route, body: response.body });
    }
  }

  async function publishAd(dealer) {
    const id = randomUUID();
    await sendRequest(dealer, 'POST', '/vehicles', { id, ...VEHICLE });
    await sendRequest(
      dealer,
      'POST',
      `/vehicles/${id}/photos?photoId=${randomUUID()}`,
      await createPhotoForm(),
    );
    await sendRequest(dealer, 'PATCH', `/vehicles/${id}`, { status: 'active' });
    await sendRequest(dealer, 'PUT', `/favorites/${id}`);
    const ad = { id, dealer, priceChangeCount: 0 };
    load.ads.push(ad);
    return ad;
  }

  const sessions = dealers.map(async (dealer) => {
    let ad;
    for (let roundIndex = 0; isRunning; roundIndex++) {
      if (roundIndex < MAX_ADS_PER_DEALER * ROUNDS_PER_AD && roundIndex % ROUNDS_PER_AD === 0)
        ad = await publishAd(dealer);
      await sendRequest(dealer, 'POST', '/vehicles/bulk', {
        action: 'change_price',
        vehicleIds: [ad.id],
        change: { mode: 'amount', value: 1 },
        requestId: randomUUID(),
      });
      ad.priceChangeCount++;
      await sendRequest(dealer, 'GET', '/vehicles?q=argo');
    }
  });

  return Object.assign(load, {
    async stop() {
      isRunning = false;
      await Promise.all(sessions);
    },
  });
}

import type { PushGateway } from '@/services/push';

/** Registers with nobody, so no message ever arrives. */
export const localPush: PushGateway = {
  register: async () => console.info('Registered with the local push gateway.'),
  onMessage: () => () => undefined,
};

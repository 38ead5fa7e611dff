const FREE_TRIES = 5;
const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 15 * 60 * 1000;
const MOST_CLIENTS = 10_000;

type Throttle = {
  /** Counts a try and gives 0, or gives the seconds left to wait. */
  take(client: string, now: number): number;
  forgive(client: string): void;
};

/** A try is counted before its password is checked, so tries sent all at once are slowed too. */
export function passwordThrottle(): Throttle {
  const clients = new Map<string, { tries: number; openAt: number }>();
  return {
    take(client, now) {
      const before = clients.get(client) ?? { tries: 0, openAt: 0 };
      if (before.openAt > now) return Math.ceil((before.openAt - now) / 1000);

      const tries = before.tries + 1;
      const wait = tries < FREE_TRIES ? 0 : Math.min(FIRST_WAIT_MS * 2 ** (tries - FREE_TRIES), LONGEST_WAIT_MS);
      clients.set(client, { tries, openAt: now + wait });
      if (clients.size > MOST_CLIENTS) clients.delete(clients.keys().next().value ?? client);
      return 0;
    },
    forgive: (client) => clients.delete(client),
  };
}

import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod/v3';
import { createMemoryStorageDriver } from '../../../test/support/memoryStorageDriver';
import { AppError } from '../errors';
import { createRowStorage } from '../storage/rowStorage';
import { createOutbox } from './outbox';

const USER_IDS = ['guardian', 'first-child', 'second-child'];
const operationSchema = z.object({ authorId: z.string(), key: z.string(), value: z.number() });

/** A device, the network and a server that keeps the last value written to each user's key. */
class Simulation {
  items = new Map();
  outboxes = new Map();
  pendingRequests = [];
  /** By user and key: the value of the last `enqueue` that resolved. */
  acceptedValues = new Map();
  serverValues = new Map();
  /** Acknowledged values that this process must not send again. */
  acknowledgedValues = new Set();
  violations = [];
  activeUserId = USER_IDS[0];
  isOnline = true;
  isDiskFull = false;
  counter = 0;
  process = { isAlive: true };

  constructor() {
    this.restart();
  }

  /** Kills the process at once: storage calls that it has not made yet never happen. */
  restart() {
    this.process.isAlive = false;
    const process = { isAlive: true };
    const driver = Object.entries(createMemoryStorageDriver(this.items)).map(([name, method]) => [
      name,
      async (...args) => {
        if (!process.isAlive) return new Promise(() => undefined);
        if (this.isDiskFull && name === 'setItem') throw new Error('Disk full');
        return method(...args);
      },
    ]);
    this.process = process;
    this.rows = createRowStorage(Object.fromEntries(driver));
    this.pendingRequests = [];
    for (const userId of USER_IDS) this.signOut(userId);
    for (const userId of USER_IDS) this.signIn(userId);
  }

  signIn(userId) {
    if (this.outboxes.has(userId)) return;
    const outbox = createOutbox({
      rows: this.rows,
      userId,
      operationSchema,
      getReplacementKey: ({ key }) => key,
      isUrgent: ({ key }) => key !== 'setting',
      isOnline: () => this.isOnline,
      send: (operation) => this.sendRequest(userId, operation),
      onDelivered: async () => undefined,
      createId: () => `entry-${++this.counter}`,
      getNow: () => -this.counter,
    });
    this.outboxes.set(userId, outbox);
    void outbox.load().then(outbox.flush);
  }

  signOut(userId) {
    this.outboxes.get(userId)?.stop();
    this.outboxes.delete(userId);
    this.pendingRequests = this.pendingRequests.filter((request) => request.userId !== userId);
    this.acknowledgedValues.clear();
  }

  switchAccount(userId) {
    this.signIn(userId);
    this.activeUserId = userId;
  }

  enqueue(key) {
    const operation = { authorId: this.activeUserId, key, value: ++this.counter };
    this.outboxes
      .get(this.activeUserId)
      ?.enqueue(operation)
      .then(
        () => this.acceptedValues.set(`${operation.authorId}/${key}`, operation.value),
        () => undefined,
      );
  }

  sendRequest(userId, operation) {
    const { authorId, value } = operation;
    const isInFlight = this.pendingRequests.some((request) => request.operation.value === value);
    if (authorId !== userId) this.violations.push(`${value} was sent as another user`);
    if (isInFlight || this.acknowledgedValues.has(value)) {
      this.violations.push(`${value} was sent twice`);
    }
    return new Promise((resolve, reject) => {
      this.pendingRequests.push({ userId, operation, resolve, reject });
    });
  }

  settleRequest({ isApplied, isAcknowledged }) {
    const request = this.pendingRequests.shift();
    if (!request) return;
    const { key, value } = request.operation;
    if (isApplied) this.serverValues.set(`${request.userId}/${key}`, value);
    if (!isAcknowledged) return request.reject(new AppError('timeout'));
    this.acknowledgedValues.add(value);
    request.resolve();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    for (const outbox of this.outboxes.values()) void outbox.flush();
  }

  async deliverEverything() {
    await vi.advanceTimersByTimeAsync(0);
    for (const userId of USER_IDS) this.signIn(userId);
    this.setOnline(true);
    do {
      this.settleRequest({ isApplied: true, isAcknowledged: true });
      await vi.advanceTimersByTimeAsync(0);
    } while (this.pendingRequests.length > 0);
  }

  /** A later value may be on the server: a restart can follow its write but precede its resolve. */
  findLostKeys() {
    return [...this.acceptedValues].filter(
      ([key, value]) => !(this.serverValues.get(key) >= value),
    );
  }
}

const EVENTS = {
  submit: (simulation) => simulation.enqueue(`attempt-${simulation.counter}`),
  changeSetting: (simulation) => simulation.enqueue('setting'),
  acknowledge: (simulation) => simulation.settleRequest({ isApplied: true, isAcknowledged: true }),
  loseReply: (simulation) => simulation.settleRequest({ isApplied: true, isAcknowledged: false }),
  loseRequest: (simulation) =>
    simulation.settleRequest({ isApplied: false, isAcknowledged: false }),
  fireTimer: () => vi.advanceTimersToNextTimer(),
  switchAccount: (simulation, userId) => simulation.switchAccount(userId),
};

const RARE_EVENTS = {
  restart: (simulation) => simulation.restart(),
  signOut: (simulation, userId) => simulation.signOut(userId),
  toggleNetwork: (simulation) => simulation.setOnline(!simulation.isOnline),
  toggleDiskFull: (simulation) => (simulation.isDiskFull = !simulation.isDiskFull),
};

const stepArbitrary = fc.record({
  event: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(EVENTS)), weight: 5 },
    { arbitrary: fc.constantFrom(...Object.keys(RARE_EVENTS)), weight: 1 },
  ),
  userId: fc.constantFrom(...USER_IDS),
  // A small count lets the next event interrupt the storage calls of this one.
  microtaskCount: fc.nat(80),
});

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('1,000 fault schedules lose nothing, double nothing and send nothing as another user', async () => {
  const scheduleArbitrary = fc.array(stepArbitrary, { minLength: 20, maxLength: 60 });
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const simulation = new Simulation();
    for (const { event, userId, microtaskCount } of schedule) {
      (EVENTS[event] ?? RARE_EVENTS[event])(simulation, userId);
      for (let index = 0; index < microtaskCount; index++) await Promise.resolve();
    }
    await simulation.deliverEverything();

    expect(simulation.violations).toEqual([]);
    expect(simulation.findLostKeys()).toEqual([]);
    expect([...simulation.items.keys()]).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});

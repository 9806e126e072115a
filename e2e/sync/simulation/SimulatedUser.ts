import type { SimpleFaker } from '@faker-js/faker';
import { millisecondsInDay } from 'date-fns/constants';
import {
  delayResponseUntil,
  dropRequest,
  dropResponse,
  interceptRequestAt,
} from '../support/interceptors';
import type { SyncInterceptor, TestDevice } from '../support/TestDevice';
import type { ObservedEdit } from './oracle';
import { readField, WEIGHTED_USER_ACTIONS } from './userActions';

/** What the users of one simulation share. */
export interface SimulationState {
  random: SimpleFaker;
  edits: ObservedEdit[];
  actionCount: number;
}

/** Edits within one millisecond are stamped 1 ms apart, which can run ahead of real time. */
const MAX_STAMP_LEAD_MS = 5;
const OWNER_INDEX = 0;

/** Drives one device with random edits and faults. */
export class SimulatedUser {
  /** The stage names that this user saved without being permitted to. */
  readonly forbiddenValues: unknown[] = [];
  private readonly capturedRequests: (() => Promise<unknown>)[] = [];
  /** A device cannot know the server's time more exactly than its last sync took. */
  private clockErrorMs = 0;

  constructor(
    readonly device: TestDevice,
    private readonly deviceIndex: number,
    private readonly state: SimulationState,
  ) {}

  performRandomStep() {
    const { connectivity } = this.device;
    const localSteps = [
      { weight: 10, value: () => this.performEdit() },
      { weight: 2, value: async () => connectivity.setOnline(!connectivity.isOnline()) },
      { weight: 1, value: () => this.device.launchApp() },
    ];
    const networkSteps = [
      { weight: 2, value: () => this.syncDevice() },
      { weight: 1, value: () => this.syncDevice(delayResponseUntil(() => this.performEdit())) },
      { weight: 1, value: () => this.syncWithFault(dropRequest) },
      { weight: 2, value: () => this.syncWithFault(dropResponse) },
      { weight: 2, value: () => this.replayRequest() },
      { weight: 1, value: () => this.killDuringSync() },
      { weight: 1, value: () => this.changeClock() },
    ];
    const steps = connectivity.isOnline() ? [...localSteps, ...networkSteps] : localSteps;
    return this.state.random.helpers.weightedArrayElement(steps)();
  }

  async changeClock() {
    this.device.clockSkewMs = this.state.random.number.int({ min: -1, max: 1 }) * millisecondsInDay;
    await this.syncDevice();
  }

  async syncDevice(interceptor?: SyncInterceptor) {
    const startTime = Date.now();
    this.device.interceptSync = interceptRequestAt(0, (forwardRequest, request) => {
      this.capturedRequests.push(forwardRequest);
      return interceptor ? interceptor(forwardRequest, request) : forwardRequest();
    });
    try {
      await this.device.syncWorkspace();
      this.clockErrorMs = 0;
    } finally {
      this.clockErrorMs = Math.max(this.clockErrorMs, Date.now() - startTime + 1);
    }
  }

  private async syncWithFault(interceptor?: SyncInterceptor) {
    await this.syncDevice(interceptor).catch((error: Error) => {
      if (!/dropped|killed/.test(`${error.message} ${error.cause}`)) {
        throw error;
      }
    });
  }

  private async killDuringSync() {
    let remainingStatementCount = this.state.random.number.int(30);
    this.device.killAppAt(() => (remainingStatementCount -= 1) < 0);
    await this.syncWithFault();
    await this.device.launchApp();
  }

  /** Delivers an earlier request again, or a dropped one late. Nobody reads the response. */
  private async replayRequest() {
    await this.state.random.helpers.arrayElement(this.capturedRequests)();
  }

  private async performEdit() {
    const { random, edits } = this.state;
    const performAction = random.helpers.weightedArrayElement(WEIGHTED_USER_ACTIONS);
    this.state.actionCount += 1;
    const startTime = Date.now();
    const saved = await performAction({
      store: this.device.store,
      random,
      serialNumber: this.state.actionCount,
    });
    if (!saved) {
      return;
    }
    const { entity, record, field, value, isCreate = false } = saved;
    if (entity === 'stage' && this.deviceIndex !== OWNER_INDEX) {
      this.forbiddenValues.push(value);
      return;
    }
    edits.push({
      deviceIndex: this.deviceIndex,
      recordId: record.id,
      field,
      value,
      replacedValue: isCreate ? undefined : readField(record, field),
      isCreate,
      earliestTime: startTime - this.clockErrorMs,
      latestTime: Date.now() + MAX_STAMP_LEAD_MS,
    });
  }
}

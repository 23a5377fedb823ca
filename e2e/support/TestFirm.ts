import {randomUUID} from 'node:crypto';
import axios from 'axios';
import * as api from '../../src/services/api/generated';
import {
  createClient,
  type Client,
} from '../../src/services/api/generated/client';
import {addDaysToDate} from '../../src/shared/utils/date.utils';
import type {Deployment} from './deployment';

export interface Account extends api.UserRead {
  subject: string;
  token: string;
  /** Pass it to a generated function to call the API as this user. */
  client: Client;
  firm: TestFirm;
}

const DEFAULT_NAMES: Record<api.Role, string> = {
  customer: 'Asha Iyer',
  dispatcher: 'Nisha Pillai',
  engineer: 'Tarun Shetty',
  manager: 'Leela Bhat',
};
const SLOT_DURATIONS_HOURS = [2, 3, 1.5, 2.5, 3.5, 4, 4.5, 5];

function formatHour(hour: number): string {
  return new Date(hour * 3_600_000).toISOString().slice(11, 16);
}

/** Returns the slot times that start on a half hour from 09:00 to 18:00. */
function listSlotTimes(): Array<{startTime: string; endTime: string}> {
  const startHours = Array.from({length: 19}, (_, index) => 9 + index / 2);

  return SLOT_DURATIONS_HOURS.flatMap(durationHours =>
    startHours.map(startHour => ({
      startTime: formatHour(startHour),
      endTime: formatHour(startHour + durationHours),
    })),
  );
}

/** Arranges records in one deployment, through its public API. */
export class TestFirm {
  constructor(readonly deployment: Deployment) {}

  /** Signs in a demo subject, such as `manager`. Any other subject is a new customer without a profile. */
  async signIn(subject: string): Promise<Account> {
    const {data: body} = await axios.post<api.SessionCreate>(
      `${this.deployment.apiUrl}/dev/identity-tokens`,
      {subject},
    );
    const {data} = await api.createSession({
      client: this.createApiClient(),
      body,
    });
    return {
      ...data.user,
      subject,
      token: data.token,
      client: this.createApiClient(data.token),
      firm: this,
    };
  }

  async createUser(
    role: api.Role,
    profile: api.ProfileUpdate = {},
  ): Promise<Account> {
    const account = await this.signIn(`${role}-${randomUUID().slice(0, 8)}`);
    const {data: user} = await api.updateMe({
      client: account.client,
      body: {name: DEFAULT_NAMES[role], phone: '+919900112233', ...profile},
    });
    if (role !== 'customer') {
      const {client} = await this.signIn('manager');
      await api.changeRole({client, path: {id: user.id}, body: {role}});
    }
    return {...account, ...user, role};
  }

  /** By default it is "AC repair" at ₹500 per unit, with a visit charge of ₹200. */
  async getServiceType(name = 'AC repair'): Promise<api.ServiceTypeRead> {
    const {client} = await this.signIn('manager');
    const {data} = await api.listServiceTypes({client, query: {limit: 200}});
    const serviceType = data.items.find(item => item.name === name);
    if (!serviceType) {
      throw new Error(`No service type has name=${name}`);
    }
    return serviceType;
  }

  /** Returns the firm's date `dayOffset` days from today. */
  async getDate(dayOffset: number): Promise<string> {
    const {data} = await api.getConfig({client: this.createApiClient()});
    return addDaysToDate(data.currentDate, dayOffset);
  }

  /**
   * Creates a slot that no other test uses, at the first times that are free on its date.
   * A slot for today ends at 23:59, so that the office can book it at any hour.
   */
  async createSlot({dayOffset = 2, capacity = 5} = {}): Promise<api.SlotRead> {
    const {client} = await this.signIn('manager');
    const date = await this.getDate(dayOffset);

    for (const times of listSlotTimes()) {
      const endTime = dayOffset === 0 ? '23:59' : times.endTime;
      const result = await api.createSlot({
        client,
        body: {date, startTime: times.startTime, endTime, capacity},
        throwOnError: false,
      });
      if (result.data) {
        return result.data;
      }
      if (result.error.code !== 'slot_duplicate') {
        throw result;
      }
    }
    throw new Error(`No slot times are free on date=${date}`);
  }

  /** Completes a checkout as the payment provider would. */
  async setCheckoutResult(
    {providerSessionId}: api.PaymentRead,
    result: {status: 'paid' | 'failed'; sendWebhook?: boolean},
  ): Promise<void> {
    await axios.post(
      `${this.deployment.apiUrl}/dev/checkout/${providerSessionId}/result`,
      result,
    );
  }

  private createApiClient(token?: string): Client {
    const client = createClient({
      baseURL: this.deployment.apiUrl,
      auth: token,
      throwOnError: true,
    });
    client.instance.interceptors.response.use(undefined, error => {
      error.message += `: url=${error.config.url}, body=${JSON.stringify(error.response?.data)}`;
      throw error;
    });
    return client;
  }
}

import axios from 'axios';

export interface SmsCode {
  phone: string;
  code: string;
}

/** The routes that only the development API has. */
export interface DevServerClient {
  fetchLastCode: () => Promise<SmsCode | null>;
  fetchClockOffsetMs: () => Promise<number>;
  advanceTime: (durationMs: number) => Promise<void>;
}

export function createDevServerClient(serverUrl: string): DevServerClient {
  const client = axios.create({ baseURL: `${serverUrl}/dev` });
  return {
    fetchLastCode: async () => (await client.get<SmsCode | null>('last-code')).data,
    fetchClockOffsetMs: async () => (await client.get<{ offsetMs: number }>('time')).data.offsetMs,
    async advanceTime(durationMs) {
      await client.post('time', { advanceMs: durationMs });
    },
  };
}

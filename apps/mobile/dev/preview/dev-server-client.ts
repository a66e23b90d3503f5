import axios from 'axios';

export interface SmsCode {
  phone: string;
  code: string;
}

/** The routes that only the development API has. */
export interface DevServerClient {
  fetchLastCode: () => Promise<SmsCode | null>;
  /** Rejects if no code was sent to the number. */
  fetchCode: (phoneE164: string) => Promise<string>;
  fetchClockOffsetMs: () => Promise<number>;
  advanceTime: (durationMs: number) => Promise<void>;
}

export function createDevServerClient(serverUrl: string): DevServerClient {
  const client = axios.create({ baseURL: `${serverUrl}/dev` });
  return {
    fetchLastCode: async () => (await client.get<SmsCode | null>('last-code')).data,
    async fetchCode(phoneE164) {
      const { code } = (await client.get<{ code: string | null }>(`codes/${phoneE164}`)).data;
      if (code === null) throw new Error(`no code was sent to ${phoneE164}`);
      return code;
    },
    fetchClockOffsetMs: async () => (await client.get<{ offsetMs: number }>('time')).data.offsetMs,
    async advanceTime(durationMs) {
      await client.post('time', { advanceMs: durationMs });
    },
  };
}

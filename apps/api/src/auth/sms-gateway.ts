import { SECOND_MS } from '@alcove/protocol';

const SMS_TIMEOUT_MS = 10 * SECOND_MS;

export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
}

export interface SmsGateway {
  sendSms: (sms: Sms) => Promise<void>;
}

export interface HttpSmsGatewayOptions {
  url: string;
  token: string;
}

export function createHttpSmsGateway({ url, token }: HttpSmsGatewayOptions): SmsGateway {
  return {
    async sendSms(sms) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify(sms),
        // A redirect could carry the code to a host, or a scheme, that the operator did not set.
        redirect: 'manual',
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      });
      // The body may quote the number or the code, so it is never read.
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}

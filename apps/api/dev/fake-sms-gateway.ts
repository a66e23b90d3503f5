import { normalizeOneTimeCode } from '@alcove/protocol';
import type { Sms, SmsGateway } from '../src/auth/sms-gateway';

export interface SentCode {
  phone: string;
  code: string;
}

/** Records each code instead of sending it. */
export class FakeSmsGateway implements SmsGateway {
  isAvailable = true;
  lastSentCode: SentCode | null = null;
  private readonly codeByPhone = new Map<string, string>();

  constructor(private readonly onCode?: (sentCode: SentCode) => void) {}

  sendSms({ to, text }: Sms): Promise<void> {
    if (!this.isAvailable)
      return Promise.reject(new Error('SMS gateway responded with status 503'));
    this.lastSentCode = { phone: to, code: normalizeOneTimeCode(text) };
    this.codeByPhone.set(to, this.lastSentCode.code);
    this.onCode?.(this.lastSentCode);
    return Promise.resolve();
  }

  findLastCode(phone: string): string | null {
    return this.codeByPhone.get(phone) ?? null;
  }

  getLastCode(phone: string): string {
    const code = this.findLastCode(phone);
    if (code === null) throw new Error(`no code was sent to ${phone}`);
    return code;
  }
}

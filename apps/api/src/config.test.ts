import { describe, expect, it } from 'vitest';
import { parseSettings, productionSettingsSchema } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://alcove@127.0.0.1/alcove',
  PHONE_HASH_SECRET: 'a'.repeat(32),
  SMS_GATEWAY_URL: 'https://sms.example.org/send',
  SMS_GATEWAY_TOKEN: 'token',
  FILE_STORAGE_DIRECTORY: '/var/lib/alcove/files',
  TURN_URLS: 'turn:turn.example.org:3478, turns:turn.example.org:5349?transport=tcp',
  TURN_SECRET: 'b'.repeat(32),
};

function parseProductionSettings(overrides: Record<string, string>) {
  return parseSettings(productionSettingsSchema, { ...REQUIRED_SETTINGS, ...overrides });
}

describe('production settings', () => {
  it('names every missing setting at once', () => {
    const expectedLines = Object.keys(REQUIRED_SETTINGS).map((name) => `  ${name} is not set`);

    expect(() => parseSettings(productionSettingsSchema, {})).toThrow(expectedLines.join('\n'));
  });

  it('uses the default for an empty value', () => {
    expect(parseProductionSettings({ HOST: '', PORT: ' ' })).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
    });
  });

  it('splits a list at commas', () => {
    expect(parseProductionSettings({}).TURN_URLS).toHaveLength(2);
  });

  it('accepts a plain HTTP gateway on loopback', () => {
    const SMS_GATEWAY_URL = 'http://127.0.0.1:8080/send';

    expect(parseProductionSettings({ SMS_GATEWAY_URL })).toMatchObject({ SMS_GATEWAY_URL });
  });

  it.each([
    ['DATABASE_URL', 'localhost:5432'],
    ['PHONE_HASH_SECRET', 'short'],
    ['SMS_GATEWAY_URL', 'http://sms.example.org'],
    ['SMS_GATEWAY_URL', 'http://localhost.example.org'],
    ['TURN_URLS', 'turn.example.org'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['FILE_QUOTA_BYTES', '10GB'],
    ['REDIS_URL', '127.0.0.1'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseProductionSettings({ [name]: value })).toThrow(`${name} must`);
  });
});

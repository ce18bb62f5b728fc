import pg from 'pg';
import { expect, test } from 'vitest';
import { connectionOptions } from '../db/connection.ts';
import { readSettings } from './settings.ts';

const least = { SECRET_KEY: 'k'.repeat(32), SMTP_HOST: 'localhost', MAIL_FROM: 'dispatch@example.com' };
const open = { ...least, HOST: '0.0.0.0', PUBLIC_URL: 'https://cabs.example' };

test('the server listens on loopback unless told otherwise', () => {
  expect(readSettings(least).HOST).toBe('127.0.0.1');
});

test('every missing setting is named at once', () => {
  expect(() => readSettings({ SECRET_KEY: 'short' })).toThrow(/SECRET_KEY[^]*SMTP_HOST[^]*MAIL_FROM/);
});

test('off loopback the server needs TLS of its own or a declared proxy, and an https address', () => {
  expect(() => readSettings(open)).toThrow('TLS_CERT');
  expect(() => readSettings({ ...open, TLS_CERT: 'cert.pem' })).toThrow('both');
  expect(() => readSettings({ ...open, TRUST_PROXY: '10.0.0.1', PUBLIC_URL: 'http://cabs.example' })).toThrow(
    'https://',
  );
  expect(() => readSettings({ ...open, TRUST_PROXY: '10.0.0.1' })).not.toThrow();
  expect(() => readSettings({ ...open, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' })).not.toThrow();
});

test('a proxy is declared by its address, since trusting any would let a client choose its own', () => {
  expect(() => readSettings({ ...open, TRUST_PROXY: 'everyone' })).toThrow('TRUST_PROXY');
  expect(readSettings({ ...open, TRUST_PROXY: 'loopback, 10.0.0.0/8' }).TRUST_PROXY).toEqual([
    'loopback',
    '10.0.0.0/8',
  ]);
});

test.each([
  ['postgres://cab@127.0.0.1/cab', false],
  ['postgres:///cab?host=/run/postgresql', false],
  ['postgres://cab@db.example/cab', true],
  ['postgres://cab@localhost/cab?host=db.example', true],
  ['postgres://cab@127.0.0.1.db.example/cab', true],
  ['postgres://cab@db.example/cab?sslmode=disable', false],
])('a connection to %s verifies TLS: %s', (url, verified) => {
  expect(
    new pg.Client(connectionOptions(readSettings({ ...least, DATABASE_URL: url }).DATABASE_URL)).ssl,
  ).toBe(verified);
});

test('mail off loopback verifies TLS unless the operator says otherwise', () => {
  const tls = (more) => readSettings({ ...least, ...more }).SMTP_TLS;
  expect([
    tls(),
    tls({ SMTP_HOST: 'mail.example' }),
    tls({ SMTP_HOST: 'mail.example', SMTP_TLS: 'off' }),
  ]).toEqual(['off', 'verify', 'off']);
});

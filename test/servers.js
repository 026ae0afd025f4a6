import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const newDataDir = () => mkdtempSync(join(tmpdir(), 'server-'));

/** The address of a new, empty database on the tests' PostgreSQL. */
export async function newDatabaseUrl() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return Object.assign(new URL(POSTGRES_URL), {pathname: name}).href;
}

/** The real server in a process of its own, on a free loopback port: `{child, serverUrl}`. */
export function startServerProcess(settings) {
  const env = {...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', ...settings};
  const child = spawn(process.execPath, ['server/main.js'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.on('exit', () => reject(new Error('The server stopped')));
    child.stdout.on('data', output => {
      const [serverUrl] = /http:\/\/127\.0\.0\.1:\d+/.exec(output) ?? [];
      if (serverUrl) resolve({child, serverUrl});
    });
  });
}

import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { cloudAt, PASSWORD, plainPicture } from './support/client';
import { withDatabase } from './support/clouds';
import { aMark, aSearch } from './support/records';
import {
  buildServerInto,
  CHECKOUT,
  spawnServer,
} from './support/serverProcess';

/** What `npm ci --omit=dev --workspace server` installs, copied so that the test needs no network. */
const copyProductionDependencies = folder => {
  const listed = execFileSync(
    'npm',
    ['ls', '--workspace', 'server', '--omit=dev', '--all', '--parseable'],
    { cwd: CHECKOUT, encoding: 'utf8' },
  );
  for (const path of listed.split('\n').map(line => relative(CHECKOUT, line))) {
    if (path.includes('node_modules') && !path.endsWith('red-pencil-server')) {
      cpSync(join(CHECKOUT, path), join(folder, path), { recursive: true });
    }
  }
};

describe('the built server, outside the checkout', () => {
  const folder = mkdtempSync(join(tmpdir(), 'red-pencil-'));
  const database = withDatabase();
  let server;

  beforeAll(async () => {
    const dist = join(folder, 'server/dist');
    buildServerInto(dist);
    copyProductionDependencies(folder);
    server = await spawnServer(dist, { DATABASE_URL: database.url() });
  }, 180_000);
  afterAll(async () => {
    await server?.stop();
    rmSync(folder, { recursive: true });
  });

  it('does its work with production dependencies alone, and logs nothing private', async () => {
    for (const absent of ['react-native', 'typescript', 'es-toolkit']) {
      expect(existsSync(join(folder, 'node_modules', absent))).toBe(false);
    }
    const cloud = cloudAt(server.url);
    expect((await cloud.send('GET', '/health')).body).toEqual({ status: 'ok' });

    const phone = await cloud.register();
    const batch = { marks: [aMark()], searches: [aSearch()] };
    await phone.push(batch);
    expect(await (await cloud.login(phone.email)).pull()).toMatchObject(batch);

    const photo = (await phone.upload(await plainPicture().jpeg().toBuffer()))
      .body;
    expect(photo.url).toBe(`https://cloud.example/media/${photo.id}.jpg`);
    expect((await fetch(`${server.url}/media/${photo.id}.jpg`)).status).toBe(
      200,
    );
    await cloud.post('/auth/login', `{"password":"${PASSWORD}`);

    expect(await server.stop()).toBe(0);
    expect(server.log()).toContain('"path":"/auth/register"');
    for (const secret of [
      PASSWORD,
      phone.email,
      phone.accessToken,
      phone.refreshToken,
      phone.recoveryCode,
      photo.id,
      'touring',
    ]) {
      expect(server.log()).not.toContain(secret);
    }
  });
});

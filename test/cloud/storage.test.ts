import { QueryTypes } from 'sequelize';
import { connect } from '../../server/src/db/connection';
import { MIGRATIONS } from '../../server/src/db/migrations';
import { defineModels } from '../../server/src/db/models';
import { sweep } from '../../server/src/db/sweep';
import { cloudAt, PASSWORD, plainPicture } from './support/client';
import { withDatabase } from './support/clouds';
import { aMark } from './support/records';

describe('what PostgreSQL holds', () => {
  let sequelize, cloud, jpeg;
  afterAll(() => sequelize.close());
  const database = withDatabase();
  const sql = (text, ...bind) =>
    sequelize.query(text, { bind, type: QueryTypes.SELECT });
  const everything = async () =>
    JSON.stringify(
      await Promise.all(
        ['accounts', 'sessions', 'records', 'photos', 'rates'].map(table =>
          sql(`SELECT * FROM ${table}`),
        ),
      ),
    );

  beforeAll(async () => {
    sequelize = connect(database.url(), 2);
    const urls = await Promise.all(
      [1, 2, 3].map(() => database.startServer({ logLevel: 'silent' })),
    );
    cloud = cloudAt(urls[0]);
    jpeg = await plainPicture().jpeg().toBuffer();
  });

  it('is migrated once by servers that start together', async () => {
    expect(await sql('SELECT name FROM migrations ORDER BY name')).toEqual(
      MIGRATIONS.map(({ name }) => ({ name })),
    );
  });

  it('is no secret in the clear, and nothing of a deleted account', async () => {
    const phone = await cloud.register();
    await phone.push({ marks: [aMark()] });
    await phone.upload(jpeg);
    const held = await everything();
    expect(held).toContain('$argon2id$');
    for (const secret of [
      PASSWORD,
      phone.refreshToken,
      phone.recoveryCode.replaceAll('-', ''),
      '127.0.0.1',
    ]) {
      expect(held).not.toContain(secret);
    }

    await phone.post('/auth/delete-account', { password: PASSWORD });
    expect(await everything()).not.toMatch(
      new RegExp(`${phone.accountId}|${phone.email}`),
    );
  });

  it("keeps a guest's photo for as long as it is fetched, and the guest no longer", async () => {
    const [guest, member] = [await cloud.guest(), await cloud.register()];
    const [shown, forgotten] = [
      (await guest.upload(jpeg)).body,
      (await guest.upload(jpeg)).body,
    ];
    const statusOf = async photo =>
      (await fetch(photo.url, { method: 'HEAD' })).status;
    const letDaysPass = async days => {
      for (const [table, column] of [
        ['accounts', 'created_at'],
        ['sessions', 'refreshed_at'],
        ['photos', 'fetched_at'],
      ]) {
        await sql(
          `UPDATE ${table} SET ${column} = ${column} - $1::interval`,
          `${days} days`,
        );
      }
      await sweep(defineModels(sequelize));
    };

    await letDaysPass(100);
    expect(await statusOf(shown)).toBe(200);
    await letDaysPass(100);
    expect([await statusOf(shown), await statusOf(forgotten)]).toEqual([
      200, 404,
    ]);
    expect(
      (await cloud.post('/auth/refresh', { refreshToken: guest.refreshToken }))
        .status,
    ).toBe(401);
    await letDaysPass(181);
    expect(await everything()).not.toContain(guest.accountId);
    expect((await cloud.login(member.email)).accountId).toBe(member.accountId);
  });

  it('answers 503 when a connection is cut in mid-push, and then carries on', async () => {
    const phone = await cloud.register();
    const reply = await sequelize.transaction(async transaction => {
      await sequelize.query('LOCK TABLE records', { transaction });
      const waiting = phone.send('PUT', '/sync', { marks: [aMark()] });
      let cut = [];
      while (cut.length === 0) {
        cut = await sql(
          "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'red-pencil' AND wait_event_type = 'Lock'",
        );
      }
      return waiting;
    });
    expect(reply.error.code).toBe('unavailable');
    await phone.push({ marks: [aMark()] });
    expect((await phone.pull()).marks).toEqual([aMark()]);
  });
});

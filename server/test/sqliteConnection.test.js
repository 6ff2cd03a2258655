import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connect } from '../src/db/sqliteConnection.js';

test('a kept statement names its values rightly after a migration changes the columns', (t) => {
  const database = connect(':memory:');
  t.after(database.close);
  const run = (text) => database.prepare(text).run([]);
  const jobs = () => database.prepare('select * from jobs').all([]);

  run('create table jobs (title, budget, skills)');
  run(`insert into jobs values ('Logo', 500, null)`);
  assert.deepEqual(jobs(), [{ title: 'Logo', budget: 500, skills: null }]);

  run('alter table jobs drop column title');
  run('alter table jobs rename column budget to amount');
  assert.deepEqual(jobs(), [{ amount: 500, skills: null }]);
});

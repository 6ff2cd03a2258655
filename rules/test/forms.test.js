import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  calendarDate,
  formatPrice,
  jobFilters,
  jobForm,
  needsProfile,
  profileForm,
  signInForm,
  signUpForm,
  text,
  textLength,
} from '../src/index.js';

const JOB = {
  title: 'Logo redesign',
  description: 'A fresh mark for a coffee roaster.',
  skills: ['Branding'],
  budgetType: 'fixed',
  budget: '300',
};
const ACCOUNT = { role: 'client', displayName: 'Dan', email: 'a@b.co', password: '12345678' };

const numbered = (count) => Array.from({ length: count }, (_, i) => `Skill ${i}`);

/** Asserts that each value of a field is taken, or gets a message on that field alone. */
function checkField(schema, valid, name, { taken, refused }) {
  const issues = (value) => schema.safeParse({ ...valid, [name]: value }).error?.issues ?? [];
  for (const value of taken) assert.deepEqual(issues(value), [], `${name}: ${value}`);
  for (const [value, message] of refused) {
    assert.deepEqual([...new Set(issues(value).map(({ path }) => path[0]))], [name], `${value}`);
    assert.match(issues(value)[0].message, message);
  }
}

test('a text field and its counter always agree', () => {
  const field = text('The note', { min: 3, max: 8 });
  const typed = fc.string({ unit: fc.constantFrom(...'a é\n\t\u00A0😀語'), maxLength: 12 });
  const agree = (value) => {
    const length = textLength(value);
    assert.equal(
      field.safeParse(value).data,
      length >= 3 && length <= 8 ? value.trim() : undefined,
    );
  };
  fc.assert(fc.property(typed, agree), { seed: 1, numRuns: 2000 });
});

test("a job's title and description keep to their limits", () => {
  checkField(jobForm, JOB, 'title', {
    taken: ['Logos', '😀'.repeat(100), '<b>Bold</b> & "quoted"'],
    refused: [
      ['  Log  ', /at least 5/],
      ['x'.repeat(101), /at most 100/],
      [' \n', /required/],
      [undefined, /required/],
      ['Logo\0 design', /can't be saved/],
      ['Logo \uD83D', /can't be saved/],
    ],
  });
  checkField(jobForm, JOB, 'description', {
    taken: ['x'.repeat(20), `${'😀\n'.repeat(2499)}😀😀`],
    refused: [
      ['x'.repeat(19), /at least 20/],
      ['x'.repeat(5001), /at most 5,000/],
    ],
  });
});

test('a job has 1 to 10 skills, each counted once', () => {
  checkField(jobForm, JOB, 'skills', {
    taken: [['C'], [...numbered(10), 'SKILL 0']],
    refused: [
      [[], /at least one/],
      [numbered(11), /at most 10/],
      [['x'.repeat(51)], /at most 50/],
      [[' '], /required/],
      [[5], /required/],
      ['Branding', /list/],
    ],
  });
  const { skills } = jobForm.parse({ ...JOB, skills: [' Figma', 'figma ', 'C', 'C#'] });
  assert.deepEqual(skills, ['Figma', 'C', 'C#']);
});

test('a budget is more than 0, and is never taken as a binary number', () => {
  checkField(jobForm, JOB, 'budget', {
    taken: ['0.01', '1 200'],
    refused: [
      ['0', /more than 0/],
      ['', /required/],
      ['-5', /Enter an amount/],
      [0.1 + 0.2, /as text/],
    ],
  });
});

test('what a form gives back passes the server unchanged', () => {
  const job = jobForm.parse({ ...JOB, title: ' Logo redesign ', budget: '1.200,50' });
  assert.deepEqual(job, { ...JOB, budget: '1200.50' });
  assert.deepEqual(jobForm.parse(job), job);
});

test('a blank filter is no filter', () => {
  const blank = { q: ' ', skill: '', minBudget: '', budgetType: '' };
  assert.deepEqual(Object.values(jobFilters.parse(blank)), [null, null, null, null]);
  assert.equal(jobFilters.parse({ minBudget: '0' }).minBudget, '0.00');
});

test('an hourly price says so', () => {
  assert.equal(formatPrice('45.00', { budgetType: 'hourly', currency: 'USD' }), '$45/hr');
  assert.equal(formatPrice('45.50', { budgetType: 'fixed', currency: 'GBP' }), '£45.50');
});

test('a calendar date must exist', () => {
  assert.equal(calendarDate.parse('2028-02-29'), '2028-02-29');
  for (const date of ['2027-02-29', '15/03/2027', '2027-03-15T00:00:00Z']) {
    assert.equal(calendarDate.safeParse(date).success, false);
  }
});

test('an email is any address with a domain, in any script', () => {
  checkField(signUpForm, ACCOUNT, 'email', {
    taken: ["o'neil+work@mail.example.co.uk", 'josé@bücher.example', '用户@例子.中国'],
    refused: ['', 'ama', 'ama@example', 'a b@example.com', 'a@@example.com', 'a@example..com'].map(
      (email) => [email, /Enter an email/],
    ),
  });
  const { email } = signUpForm.parse({ ...ACCOUNT, email: 'User@Example.com ' });
  assert.equal(email, 'user@example.com');
});

test('a slip of punctuation makes no account, but an account that has one can sign in', () => {
  const slips = ['ama@gmail,co.uk', 'ama,owusu@b.co', 'ama@b.co;', '<ama@b.co>', 'mailto:ama@b.co'];
  checkField(signUpForm, ACCOUNT, 'email', {
    taken: [],
    refused: slips.map((email) => [email, /Enter an email/]),
  });
  checkField(signInForm, ACCOUNT, 'email', { taken: slips, refused: [] });
});

test('the unseen marks that come with a pasted email are dropped', () => {
  for (const form of [signUpForm, signInForm])
    assert.equal(form.parse({ ...ACCOUNT, email: '\u202A a@b.co\u200B\u202C' }).email, 'a@b.co');
});

test('a password has 8 to 200 characters, spaces included, however its accents are encoded', () => {
  checkField(signUpForm, ACCOUNT, 'password', {
    taken: ['😀'.repeat(200), ' 234567 '],
    refused: [
      ['😀'.repeat(7), /at least 8/],
      ['x'.repeat(201), /at most 200/],
    ],
  });
  const { password } = signUpForm.parse({ ...ACCOUNT, password: ' cafe\u0301 noir ' });
  assert.equal(password, ' caf\u00E9 noir ');
});

test('a profile change holds only the fields given, and a blank rate clears it', () => {
  assert.deepEqual(profileForm.parse({ title: '', role: 'client' }), { title: '' });
  assert.deepEqual(profileForm.parse({ hourlyRate: ' ' }), { hourlyRate: null });
  assert.equal(profileForm.safeParse({ notify: { unknown: true } }).success, false);
});

test('only a freelancer with neither title nor skills is asked to fill in a profile', () => {
  const blank = { role: 'freelancer', title: '', skills: [] };
  assert.equal(needsProfile(blank), true);
  assert.equal(needsProfile({ ...blank, skills: ['Figma'] }), false);
  assert.equal(needsProfile({ ...blank, role: 'client' }), false);
});

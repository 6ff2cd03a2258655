import { signInForm } from '@freelancer-client-work/rules';
import { resetPassword } from '../domain/accounts/passwords.js';
import { listReports } from '../domain/chat/reports.js';
import { parse } from '../domain/errors.js';
import { withDatabase } from './database.js';

export async function printNewPassword(config, typed) {
  const email = parse(signInForm.shape.email, typed);
  const password = await withDatabase(config, (ctx) => resetPassword(ctx, email));
  if (!password) throw new Error(`No account has the email ${email}.`);
  console.log(`The new password for ${email} is ${password}`);
}

/** People wrote these, so nothing in them may act on the terminal or pass for another line. */
const quoted = (text) =>
  JSON.stringify(text).replace(
    /[\p{Cc}\p{Bidi_Control}]/gu,
    (character) => `\\u{${character.codePointAt(0).toString(16)}}`,
  );

export async function printReports(config) {
  const reports = await withDatabase(config, listReports);
  if (reports.length === 0) console.log('There are no reports.');
  for (const { createdAt, ...fields } of reports) {
    console.log(new Date(createdAt).toISOString());
    for (const [name, value] of Object.entries(fields)) {
      if (value !== null) console.log(`  ${name.padEnd(15)}${quoted(value)}`);
    }
  }
}

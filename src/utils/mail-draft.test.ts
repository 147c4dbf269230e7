import { expect, test } from 'vitest';
import { LIMITS, MAX_MAIL_ATTACHMENT_BYTES } from '../shared/limits';
import { fitInOneMessage, forwardOf, replyTo } from './mail-draft';

const message = {
  id: 'inbox-1-1',
  folder: 'inbox',
  from: 'Ann <ann@x.example>',
  to: ['ME@x.example', 'bo@x.example'],
  cc: ['cy@x.example', 'ann@x.example'],
  replyTo: [],
  subject: 'Plans',
  body: 'Yes\n\n> Shall we?',
  attachments: [{ id: '1', name: 'a.pdf', type: 'application/pdf', size: 3, inline: false }],
};
const reply = (changes, toAll = false) =>
  replyTo({ ...message, ...changes }, 'me@x.example', toAll, 'Ann wrote:');

test('a reply quotes the message and goes to its author', () => {
  expect(reply({})).toMatchObject({
    to: 'ann@x.example',
    cc: '',
    subject: 'Re: Plans',
    body: '\n\nAnn wrote:\n> Yes\n>\n>> Shall we?',
  });
  expect(reply({ replyTo: ['list@x.example'], subject: 'AW: Plans' })).toMatchObject({
    to: 'list@x.example',
    subject: 'AW: Plans',
  });
  expect(reply({ from: '', subject: '', body: '' })).toMatchObject({ to: '', subject: 'Re:', body: '' });
});

test('a reply to all leaves out oneself, and names nobody twice', () => {
  expect(reply({}, true)).toMatchObject({ to: 'ann@x.example', cc: 'bo@x.example, cy@x.example' });
});

test("a reply to one's own message goes to its recipients", () => {
  expect(reply({ folder: 'sent', to: ['bo@x.example'] }).to).toBe('bo@x.example');
});

test('an answer to a huge message can still be sent', () => {
  const huge = { ...message, subject: 's'.repeat(1000), body: '😀\n'.repeat(150_000) };
  for (const { subject, body } of [reply(huge), forwardOf(huge, 'Forwarded')]) {
    expect(subject.length).toBeLessThanOrEqual(LIMITS.mailSubject.max);
    expect(body.length).toBeLessThan(LIMITS.mailBody.max);
    expect(body).not.toMatch(/\p{Surrogate}/u);
  }
});

test('a forward carries the attachments', () => {
  expect(forwardOf(message, 'Forwarded')).toMatchObject({
    to: '',
    subject: 'Fwd: Plans',
    files: [{ id: '1' }],
    forwardOf: message.id,
  });
});

test('files fit up to the last byte', () => {
  expect(fitInOneMessage([{ size: MAX_MAIL_ATTACHMENT_BYTES - 1 }, { size: 1 }])).toBe(true);
  expect(fitInOneMessage([{ size: MAX_MAIL_ATTACHMENT_BYTES }, { size: 1 }])).toBe(false);
  expect(fitInOneMessage(Array(21).fill({ size: 1 }))).toBe(false);
});

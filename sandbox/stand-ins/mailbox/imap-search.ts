import type { Argument, CommandHandler, Message } from 'hoodiecrow-imap';
import PostalMime, { type Email } from 'postal-mime';

type Test = (message: Message, email: Email) => boolean;

const FIELDS: Partial<Record<string, (email: Email) => unknown>> = {
  FROM: ({ from }) => from && [from.name, from.address],
  TO: ({ to }) => to?.map(Object.values),
  CC: ({ cc }) => cc?.map(Object.values),
  SUBJECT: ({ subject }) => subject,
  BODY: ({ text, html }) => [text, html],
};

function takeString(rest: Argument[]): string {
  const next = rest.shift();
  if (!next || Array.isArray(next)) throw new Error('Missing search argument');
  return Buffer.from(next.value, 'latin1').toString();
}

function takeAll(rest: Argument[]): Test {
  const tests: Test[] = [];
  while (rest.length > 0) tests.push(takeKey(rest));
  return (message, email) => tests.every((test) => test(message, email));
}

function takeKey(rest: Argument[]): Test {
  if (Array.isArray(rest[0])) return takeAll(rest.shift() as Argument[]);
  const key = takeString(rest).toUpperCase();
  if (key === 'UNDELETED') return ({ flags }) => !flags.includes('\\Deleted');
  if (key === 'NOT') {
    const test = takeKey(rest);
    return (message, email) => !test(message, email);
  }
  if (key === 'OR') {
    const either = [takeKey(rest), takeKey(rest)];
    return (message, email) => either.some((test) => test(message, email));
  }
  const value = takeString(rest).toLowerCase();
  if (key === 'CHARSET') return () => true;
  if (key === 'UID') {
    const ends = value.split(':').map(Number);
    return ({ uid }) => uid >= Math.min(...ends) && uid <= Math.max(...ends);
  }
  const field = FIELDS[key];
  if (!field) throw new Error(`Unknown search key ${key}`);
  return (_message, email) => [field(email)].flat(2).join(' ').toLowerCase().includes(value);
}

async function search(messages: Message[], criteria: Argument[]): Promise<number[]> {
  const test = takeAll(criteria);
  const uids: number[] = [];
  for (const message of [...messages]) {
    const email = await PostalMime.parse(Buffer.from(message.raw, 'latin1')).catch(() =>
      PostalMime.parse(''),
    );
    if (test(message, email)) uids.push(message.uid);
  }
  return uids;
}

/** hoodiecrow's own UID SEARCH takes no brackets and compares undecoded bytes; RFC 9051 asks for both. */
export const uidSearch: CommandHandler = (connection, command, _line, done) => {
  const finish = (status: string, value: string): void =>
    connection.send(
      { tag: command.tag, command: status, attributes: [{ type: 'TEXT', value }] },
      'SEARCH',
      command,
    );
  void search(connection.selectedMailbox?.messages ?? [], command.attributes ?? [])
    .then((uids) => {
      connection.send({ tag: '*', command: 'SEARCH', attributes: uids }, 'SEARCH', command);
      finish('OK', 'Search completed');
    })
    .catch((error: unknown) => finish('BAD', String(error)))
    .finally(done);
};

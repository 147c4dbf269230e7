/** The part of hoodiecrow-imap that the stand-in uses. It holds bytes as Latin-1 strings. */
declare module 'hoodiecrow-imap' {
  import type { Server } from 'node:net';

  export interface Message {
    uid: number;
    flags: string[];
    raw: string;
  }

  export type Argument = { value: string } | Argument[];

  export interface Connection {
    selectedMailbox?: { messages: Message[] };
    send(response: object, description: string, command: object): void;
  }

  export type CommandHandler = (
    connection: Connection,
    command: { tag: string; attributes?: Argument[] },
    line: string,
    done: () => void,
  ) => void;

  export interface ImapServer {
    server: Server;
    setMaxListeners(count: number): void;
    setCommandHandler(command: string, handler: CommandHandler): void;
    getMailbox(folder: string): { messages: Message[] };
    appendMessage(folder: string, flags: string[], date: Date, raw: string): void;
  }

  export default function hoodiecrow(options: object): ImapServer;
}

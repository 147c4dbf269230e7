import type { Command } from 'commander';
import { customerCommands } from './customer.commands';
import { importsCommands } from './imports.commands';
import { ledgerCommands } from './ledger.commands';
import { paymentsCommands } from './payments.commands';
import { operationsCommands } from './operations.commands';
import { ordersCommands } from './orders.commands';
import { usageCommands } from './usage.commands';
import { forumCommands } from './forum.commands';
import { contestsCommands } from './contests.commands';
import { reportsCommands } from './reports.commands';
import { statusCommands } from './status.commands';
import { demoClockCommands } from './demo-clock.commands';
import { newsCommands } from './news.commands';
import { serverCommands } from './server.commands';
import { staffCommands } from './staff.commands';

export const COMMANDS: readonly ((program: Command) => void)[] = [
  serverCommands,
  demoClockCommands,
  customerCommands,
  importsCommands,
  ledgerCommands,
  paymentsCommands,
  ordersCommands,
  usageCommands,
  forumCommands,
  contestsCommands,
  statusCommands,
  reportsCommands,
  newsCommands,
  staffCommands,
  operationsCommands,
];

import type { Command } from 'commander';

export function ordersCommands(_program: Command): void {
  return;
}

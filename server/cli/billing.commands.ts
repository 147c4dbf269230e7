import type { Command } from 'commander';

export function billingCommands(_program: Command): void {
  return;
}

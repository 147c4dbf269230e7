import type { Command } from 'commander';

export function newsCommands(_program: Command): void {
  return;
}

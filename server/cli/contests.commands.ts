import type { Command } from 'commander';

export function contestsCommands(_program: Command): void {
  return;
}

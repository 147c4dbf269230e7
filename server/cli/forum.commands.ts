import type { Command } from 'commander';

export function forumCommands(_program: Command): void {
  return;
}

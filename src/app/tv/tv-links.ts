// A channel's or film's id may hold a dot, and web servers take a last segment with a dot for a file.

export function scheduleLink(channelId: string): string[] {
  return ['/tv/channels', channelId, 'schedule'];
}

export function programmeLink(channelId: string, programmeId: string): string[] {
  return ['/tv/channels', channelId, 'programmes', programmeId];
}

export function movieLink(movieId: string): string[] {
  return ['/tv/movies', movieId, 'details'];
}

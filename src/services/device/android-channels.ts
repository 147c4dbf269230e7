import { ExceptionCode } from '@capacitor/core';

/** Android has notification channels from version 8. Before that the plugins refuse, and none is needed. */
export async function whereChannelsExist<T>(use: () => Promise<T>): Promise<T | undefined> {
  try {
    return await use();
  } catch (error) {
    if ((error as { code?: unknown }).code === ExceptionCode.Unavailable) return undefined;
    throw error;
  }
}

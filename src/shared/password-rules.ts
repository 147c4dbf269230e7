import { LIMITS } from './limits';
import { lengthWithin } from './forms';

// Passwords are taken as typed: a space at either end is part of them.
const asTyped = (text: string): number => text.length;

export const anyPassword = lengthWithin(LIMITS.password, asTyped);
export const newPassword = lengthWithin(LIMITS.newPassword, asTyped);

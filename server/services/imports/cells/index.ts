export { day, instant, month } from './dates';
export { integer, money, number } from './numbers';
export {
  boolean,
  currency,
  email,
  identifier,
  lineNumber,
  oneOf,
  refined,
  text,
  timeZone,
  url,
} from './text';

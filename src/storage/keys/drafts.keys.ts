import { privateKey } from '../storage-key';

/** A family: what was typed into each form and has not been sent. */
export const FORM_DRAFT = privateKey<object | undefined>('form-draft');

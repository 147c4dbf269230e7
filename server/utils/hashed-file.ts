/** The app's build names these files after their content, so they may be cached for ever. */
export const HASHED_FILE = /^((main|chunk|styles|worker)-|media\/)[\w-]+\.\w+$/;

/** The owner of what is done on the phone while nobody is signed in. */
export const GUEST = 'guest';

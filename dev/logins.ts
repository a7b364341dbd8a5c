export const logins = {
  guest: {
    email: 'guest@porchlight.test',
    name: 'Robin',
    pronouns: 'they/them',
    about: 'Has trips of every kind, points and messages',
  },
  host: {
    email: 'host@porchlight.test',
    name: 'Marta',
    pronouns: 'she/her',
    about: 'Has listings, requests, guests and earnings',
  },
  staff: { email: 'staff@porchlight.test', name: 'Noor', pronouns: '', about: 'Can use the support console' },
};

export const testCards = [
  { number: '4242 4242 4242 4242', token: 'test-ok', about: 'Pays' },
  {
    number: '4000 0000 0000 0002',
    token: 'test-declined',
    about: 'Is declined, like any card that is not listed here',
  },
  {
    number: '4000 0000 0000 0341',
    token: 'test-capture-fails',
    about: 'Is authorised, then fails when it is charged',
  },
] as const;

import { standInCards, standInPush, tapPush } from '../../dev/client/standIns';
import { cardTokensContract, devicePushContract } from './contracts';

const card = {
  number: '4242424242424242',
  expiryMonth: 12,
  expiryYear: 2099,
  securityCode: '123',
  holder: 'A. Guest',
};

cardTokensContract('the card stand-in', standInCards, card);
devicePushContract('the push stand-in', standInPush, tapPush);

import '@expo/metro-runtime';
import { startWithStandIns } from '../client/start';

startWithStandIns(require.context('../../console/app'));

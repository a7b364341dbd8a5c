import { router } from 'expo-router';
import { definedIn, type Params } from './params';

export const showResults = (params: Params) =>
  router.push({ pathname: '/search', params: definedIn(params) });

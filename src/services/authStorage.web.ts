export { browserLocalPersistence as authStorage } from 'firebase/auth';

import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { createElement, useImperativeHandle } from 'react';

/** What the phone holds, and how its owner answers the system's questions. */
export const phone = {};

export const resetPhone = () =>
  Object.assign(phone, {
    keychain: new Map(),
    biometrics: { level: 3, recognises: true },
    location: {
      status: 'undetermined',
      answer: 'granted',
      coords: { latitude: 52.516274, longitude: 13.377704 },
    },
    /** The size of each photo that is picked, by its address. */
    photos: {},
    document: null,
    allowsCalendar: false,
    applePay: false,
    launchedByPush: null,
  });

export const mapView = {
  animateToRegion: jest.fn(),
  getMapBoundaries: async () => ({
    southWest: { latitude: 52.25, longitude: 13.25 },
    northEast: { latitude: 52.75, longitude: 13.5 },
  }),
};
export const webView = { postMessage: jest.fn() };

const nativeView = (name, methods) =>
  function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => methods);
    return createElement(name, props);
  };

/** Its "picture" is a list of what was done to it. */
function manipulate(uri) {
  const steps = [];
  const size = uri in phone.photos ? phone.photos[uri] : { width: 1500, height: 1500 };
  const saveAsync = async ({ format }) => ({ base64: JSON.stringify([...steps, format]) });
  return {
    crop: (crop) => steps.push({ crop }),
    resize: (resize) => steps.push({ resize }),
    renderAsync: async () =>
      size ? { ...size, saveAsync, release() {} } : Promise.reject(new Error('Damaged')),
    release() {},
  };
}

/** Stand-ins for the libraries that need native code. */
export const libraries = {
  maps: { __esModule: true, default: nativeView('MapView', mapView), Marker: 'Marker', Circle: 'Circle' },
  webView: { WebView: nativeView('WebView', webView) },
  image: {
    Image: Object.assign(nativeView('Picture'), { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() }),
  },
  crypto: {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    digestStringAsync: async (algorithm, text, options) =>
      createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
    getRandomValues: randomFillSync,
    randomUUID: () => randomUUID(),
  },
  secureStore: {
    getItemAsync: async (key) => phone.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void phone.keychain.set(key, value),
    deleteItemAsync: async (key) => void phone.keychain.delete(key),
  },
  biometrics: {
    SecurityLevel: { BIOMETRIC_STRONG: 3 },
    getEnrolledLevelAsync: async () => phone.biometrics.level,
    authenticateAsync: jest.fn(async () => ({ success: phone.biometrics.recognises })),
  },
  location: {
    Accuracy: { Low: 2 },
    getForegroundPermissionsAsync: async () => ({ status: phone.location.status }),
    requestForegroundPermissionsAsync: async () => ({
      status: (phone.location.status = phone.location.answer),
    }),
    getCurrentPositionAsync: jest.fn(async () => {
      if (phone.location.status !== 'granted') throw new Error('Not allowed');
      return phone.location;
    }),
  },
  calendar: {
    requestCalendarPermissionsAsync: async () => ({ granted: phone.allowsCalendar }),
    createEventInCalendarAsync: jest.fn(),
  },
  photoPicker: {
    async launchImageLibraryAsync() {
      const assets = Object.keys(phone.photos).map((uri) => ({ uri }));
      return { assets: assets.length ? assets : null };
    },
  },
  manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
  documentPicker: { getDocumentAsync: async () => ({ assets: phone.document && [phone.document] }) },
};

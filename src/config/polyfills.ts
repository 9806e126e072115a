import { getRandomValues } from 'expo-crypto';

// Hermes has no Web Crypto API, from which `uuid` reads its random bytes.
globalThis.crypto ??= { getRandomValues } as Crypto;

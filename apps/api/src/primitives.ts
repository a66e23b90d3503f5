import crypto from 'node:crypto';
import { createCryptoPrimitives } from '@alcove/crypto';

export const primitives = createCryptoPrimitives(crypto);
